import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Fill, Icon, Inline, SectionHeading, Stack, Subline } from '../../components';

/**
 * Shows only the first `shown` rows, so that a busy section does not bury the next.
 * The rest are behind `onSeeAll`, or without it unfold in place. `total` counts those that Home was not sent, too.
 */
export function HomeSection({ name, rows, total = rows.length, shown = 3, tone, emptyIcon = CircleCheck, renderRow, onSeeAll, ref }) {
  const { t } = useTranslation('home');
  const [isUnfolded, setUnfolded] = useState(false);
  const seeAll = onSeeAll && total > shown && { label: t('seeAll'), onPress: onSeeAll };
  return (
    <Stack gap={8} ref={ref} collapsable={false} testID={`home-${name}`}>
      <SectionHeading title={t(`${name}.title`)} count={total} tone={tone} action={seeAll} />
      {rows.length === 0 && (
        <Card>
          <Inline gap={12}>
            <Icon icon={emptyIcon} />
            <Fill>
              <Subline tone="quiet">{t(`${name}.empty`)}</Subline>
            </Fill>
          </Inline>
        </Card>
      )}
      {(isUnfolded ? rows : rows.slice(0, shown)).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {isUnfolded && total > rows.length && <Caption centred>{t('mostPressing', { count: rows.length, total })}</Caption>}
      {!onSeeAll && rows.length > shown && (
        <Button
          compact
          label={isUnfolded ? t('showFewer') : t('showMore', { count: rows.length - shown })}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </Stack>
  );
}
