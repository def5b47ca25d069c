import { t } from '@lingui/core/macro';
import { Card, Section, Text } from '../../design-system';
import type { Team } from '../../domain/team';

export const TeamNotes = ({ team: { notes } }: { team: Team }) =>
  notes ? (
    <Section title={t`Notes`}>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  ) : null;
