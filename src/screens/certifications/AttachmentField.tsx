import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Field,
  IconButton,
  IconSquare,
  Row,
  Stack,
  Text,
} from '../../components';
import { spacing } from '../../constants/metrics';
import {
  type Attachment,
  type AttachmentFields,
  findFileError,
  parseAttachment,
} from '../../domain/certifications/attachments';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useAttachment } from '../../hooks/useAttachment';
import { getErrorStatus } from '../../services/api/errors';
import type { PickedDocument } from '../../services/device/documents';
import { useServices } from '../../store/contexts';

interface FileCardProps {
  name: string;
  status: string;
  previewUri: string | undefined;
  onRemove: () => void;
  children?: ReactNode;
}

function FileCard({ name, status, previewUri, ...props }: FileCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row>
        <IconSquare icon={FileText} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {status}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          tone="secondary"
          accessibilityLabel={t('certifications.attachment.remove')}
          onPress={props.onRemove}
        />
      </Row>
      {!!previewUri && (
        <Image
          source={{ uri: previewUri }}
          alt={t('certifications.attachment.preview', { name })}
          resizeMode="contain"
          style={styles.preview}
        />
      )}
      {props.children}
    </Card>
  );
}

interface SavedFileProps extends Pick<FileCardProps, 'name' | 'onRemove'> {
  attachment: Attachment;
}

function SavedFile({ attachment, name, onRemove }: SavedFileProps) {
  const { t } = useTranslation();
  const file = useAttachment(attachment, name);
  return (
    <FileCard
      name={name}
      status={t(`certifications.attachment.${file.status}`)}
      previewUri={file.previewUri}
      onRemove={onRemove}>
      {file.openError && (
        <Banner
          tone="error"
          title={
            getErrorStatus(file.openError) === 404
              ? t('certifications.attachment.errors.notUploaded')
              : getErrorMessage(file.openError)
          }
        />
      )}
      <Button
        variant="tinted"
        isCompact
        label={t('certifications.attachment.open')}
        isBusy={file.isOpening}
        onPress={file.open}
      />
    </FileCard>
  );
}

interface Props {
  saved: AttachmentFields;
  /** Replaces `saved` when the form is submitted. */
  newFile: PickedDocument | null;
  onPick: (file: PickedDocument) => void;
  onRemove: () => void;
}

export function AttachmentField({ saved, newFile, onPick, onRemove }: Props) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const [error, setError] = useState<
    ReturnType<typeof findFileError> | 'unreadable'
  >(null);
  const attachment = parseAttachment(saved);

  async function pickFile(): Promise<void> {
    const file = await documents.pick(['pdf', 'image']);
    const fileError = file && findFileError(file);
    setError(fileError);
    if (file && !fileError) {
      onPick(file);
    }
  }

  const label = t('certifications.attachment.label');
  if (newFile) {
    const isImage = newFile.mimeType.startsWith('image/');
    return (
      <Field label={label}>
        <FileCard
          name={newFile.name}
          status={t('certifications.attachment.unsaved')}
          previewUri={isImage ? newFile.uri : undefined}
          onRemove={onRemove}
        />
      </Field>
    );
  }
  if (attachment) {
    return (
      <Field label={label}>
        <SavedFile
          attachment={attachment}
          name={saved.attachmentName}
          onRemove={onRemove}
        />
      </Field>
    );
  }
  return (
    <Field
      label={label}
      hint={t('certifications.attachment.hint')}
      error={
        error ? t(`certifications.attachment.errors.${error}`) : undefined
      }>
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('certifications.attachment.add')}
        onPress={() => pickFile().catch(() => setError('unreadable'))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  preview: { width: '100%', aspectRatio: 4 / 3, borderRadius: 12 },
});
