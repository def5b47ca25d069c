import { t } from '@lingui/core/macro';
import { useState } from 'react';
import {
  ListCard,
  ListRow,
  Section,
  Sheet,
  Tag,
  Text,
} from '../../design-system';

type Work = { name: string; licence: string; paragraphs: string[] };

/** A row for each work, which opens its licence in full. */
export function Licences({ title, works }: { title: string; works: Work[] }) {
  const [open, setOpen] = useState<Work>();
  return (
    <Section title={title}>
      <ListCard>
        {works.map(work => (
          <ListRow
            key={work.name}
            label={t`${work.name}, ${work.licence} licence`}
            title={work.name}
            trailing={<Tag label={work.licence} large />}
            onPress={() => setOpen(work)}
          />
        ))}
      </ListCard>
      {open && (
        <Sheet title={t`Licence`} onClose={() => setOpen(undefined)}>
          <Text variant="name">{open.name}</Text>
          <Text variant="caption" color="textSecond">
            {open.paragraphs.join('\n\n')}
          </Text>
        </Sheet>
      )}
    </Section>
  );
}
