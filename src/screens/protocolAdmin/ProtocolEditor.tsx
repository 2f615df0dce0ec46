import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  Screen,
  ScrollBody,
  Sheet,
  Text,
} from '../../components';
import { ClinicalMarkdown } from '../../components/markdown/ClinicalMarkdown';
import { useOpenLink } from '../../hooks/useOpenLink';
import type {
  ProtocolDetail,
  ProtocolText,
} from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { OriginalPagesButton } from '../shared/OriginalPagesButton';
import { SubmitButton } from '../shared/SubmitButton';
import { ProtocolDiff } from './ProtocolDiff';
import { ProtocolFields } from './ProtocolFields';
import { useProtocolForm } from './useProtocolForm';

function Preview({ text }: { text: ProtocolText }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ScrollBody>
      {!!text.title && <Text variant="title">{text.title}</Text>}
      {text.bodyMd.trim() ? (
        <ClinicalMarkdown markdown={text.bodyMd} onOpenLink={openLink} />
      ) : (
        <EmptyState
          icon={Eye}
          {...t('protocols.editor.emptyPreview', { returnObjects: true })}
        />
      )}
    </ScrollBody>
  );
}

/** Without `protocol`, creates one. */
export function ProtocolEditor({ protocol }: { protocol?: ProtocolDetail }) {
  const { t } = useTranslation();
  const { form, submit, conflict } = useProtocolForm(protocol);
  const [isPreviewing, setIsPreviewing] = useState(false);
  return (
    <Screen
      header={
        <Header
          title={t(
            protocol ? 'protocols.editor.editTitle' : 'protocols.admin.create',
          )}
          actions={
            <Button
              variant="link"
              label={t(
                isPreviewing
                  ? 'protocols.editor.write'
                  : 'protocols.review.preview',
              )}
              onPress={() => {
                Keyboard.dismiss();
                setIsPreviewing(!isPreviewing);
              }}
            />
          }
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={t('protocols.editor.save')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPreviewing(false);
            submit();
          }}
        />
      }>
      {isPreviewing && <Preview text={form.getValues()} />}
      {/* Stays mounted during the preview, which keeps the cursor's position. */}
      <ScrollBody style={isPreviewing && styles.hidden}>
        <AdminOfflineBanner />
        {protocol && (
          <OriginalPagesButton protocol={protocol.pendingEdit ?? protocol} />
        )}
        <ProtocolFields form={form} />
      </ScrollBody>
      {conflict && (
        <Sheet
          title={t('protocols.editor.conflict.title')}
          subtitle={t('protocols.editor.conflict.message')}
          onClose={conflict.dismiss}>
          <ProtocolDiff
            before={conflict.content}
            after={{ ...conflict.content, ...form.getValues() }}
          />
          <Button
            label={t('protocols.editor.conflict.overwrite')}
            onPress={conflict.overwrite}
          />
          <Button
            variant="secondary"
            label={t('common.discard.cancel')}
            onPress={conflict.dismiss}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
