import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { LinkButton, Menu } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { exportSeasonPdf, exportTable } from '../../flows/files/exportSeason';

type Props = { overview: StatsOverview; style: StyleProp<ViewStyle> };

/** The ways in which what the filters let through can leave the app. */
export function ExportMenu({ overview, style }: Props) {
  const [isOpen, setOpen] = useState(false);
  const [isBusy, setBusy] = useState(false);
  return (
    <>
      <LinkButton
        icon="share"
        label={isBusy ? t`Exporting` : t`Export`}
        disabled={isBusy}
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <Menu
          title={plural(overview.counted.length, {
            one: 'Export # match',
            other: 'Export # matches',
          })}
          onClose={() => setOpen(false)}
          items={[
            {
              label: t`Players as CSV`,
              detail: t`For a spreadsheet: a row for each player`,
              icon: 'teams',
              onPress: () => exportTable('players', overview),
            },
            {
              label: t`Matches as CSV`,
              detail: t`A row for each player in each match`,
              icon: 'table',
              onPress: () => exportTable('matches', overview),
            },
            {
              label: t`Season PDF`,
              detail: t`The record, rankings, fours, goals and results`,
              icon: 'stats',
              onPress: () => exportSeasonPdf(overview, setBusy),
            },
          ]}
        />
      )}
    </>
  );
}
