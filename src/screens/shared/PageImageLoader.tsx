import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LoadingState, ScrollBody } from '../../components';
import { usePageImage } from '../../hooks/usePageImage';

interface Props {
  fileId: string;
  children: (uri: string) => ReactNode;
}

/** Renders `children` once the image of a manual's page is on the device. */
export function PageImageLoader({ fileId, children }: Props) {
  const { t } = useTranslation();
  const { data: uri, isFetching, refetch } = usePageImage(fileId);
  if (uri) return children(uri);
  if (isFetching) return <LoadingState />;
  return (
    <ScrollBody>
      <EmptyState
        icon={CloudOff}
        {...t('manuals.viewer.missing', { returnObjects: true })}>
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </EmptyState>
    </ScrollBody>
  );
}
