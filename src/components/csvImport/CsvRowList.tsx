import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { Divider } from '../display/Divider';
import { SectionHeading } from '../display/SectionHeading';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 25;

interface Props<Item> {
  title: string;
  items: Item[];
  /** Exceeds the length of `items` when the server truncated the list. */
  totalCount: number;
  renderItem: (item: Item) => ReactNode;
}

export function CsvRowList<Item>({
  title,
  items,
  totalCount,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      <Card>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {renderItem(item)}
          </Fragment>
        ))}
        {nextCount > 0 && (
          <Button
            variant="tinted"
            isCompact
            label={t('csvImport.showMore', { count: nextCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {nextCount <= 0 && totalCount > items.length && (
          <Text variant="caption" tone="secondary">
            {t('csvImport.unlisted', { count: totalCount - items.length })}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
