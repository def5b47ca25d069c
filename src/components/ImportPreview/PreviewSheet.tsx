import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import {
  Button,
  FormModal,
  Icon,
  ListCard,
  ListRow,
  Row,
  Section,
  Stack,
  Text,
  useLayout,
} from '../../design-system';
import type { OpenPreview } from '../../flows/files/askHowToImport';
import { namesIn } from '../../presenters/files/differences';
import {
  addedLines,
  choicesFor,
  previewHeading,
  rescoredLines,
  restoreNote,
} from '../../presenters/files/preview';
import { skippedLine } from '../../presenters/files/problems';
import { useAllTeams } from '../../store/teams';
import { Banner } from '../Banner';
import { Differences } from './Differences';
import { useFirstFew } from './useFirstFew';

const LINES_AT_FIRST = 5;

type LinesProps = {
  title: string;
  lines: { title: string; detail: string }[];
  isWarning?: boolean;
};

function Lines({ title, lines, isWarning }: LinesProps) {
  const [shown, more] = useFirstFew(lines, LINES_AT_FIRST);
  const mark = isWarning ? (
    <Icon name="warning" color="danger" />
  ) : (
    <Icon name="add" color="action" />
  );
  return lines.length > 0 ? (
    <Section title={title}>
      <ListCard>
        {shown.map((line, index) => (
          <ListRow key={index} {...line} leading={mark} />
        ))}
        {more}
      </ListCard>
    </Section>
  ) : null;
}

function Choices({ preview, answer }: OpenPreview) {
  const { isLandscape, isTablet } = useLayout();
  const [main, ...others] = choicesFor(preview);
  const isOneRow = (isLandscape || isTablet) && others.length > 0;
  const mainButton = (
    <Button
      testID="confirm"
      label={main.label}
      tone="primary"
      flex={isOneRow ? 1 : undefined}
      onPress={() => answer(main.choice)}
    />
  );
  return (
    <>
      {others.length > 0 && (
        <Row gap="md">
          {others.map(({ choice, label }) => (
            <Button
              key={choice}
              label={label}
              flex={1}
              onPress={() => answer(choice)}
            />
          ))}
          {isOneRow && mainButton}
        </Row>
      )}
      {!isOneRow && mainButton}
    </>
  );
}

export function PreviewSheet({ preview, answer }: OpenPreview) {
  const { teams, skipped } = preview.contents;
  const own = useAllTeams();
  const names = useMemo(() => namesIn([...teams, ...own]), [teams, own]);
  const { title, date, detail } = previewHeading(preview);
  const explained = choicesFor(preview).filter(({ effect }) => effect);
  return (
    <FormModal
      title={title}
      onClose={() => answer()}
      footer={<Choices preview={preview} answer={answer} />}
    >
      <Banner
        mark={<Icon name="import" size={44} color="signal" />}
        title={date}
        detail={detail}
      />
      <Lines
        isWarning
        title={t`Will be skipped`}
        lines={skipped.map(skippedLine)}
      />
      <Lines
        isWarning
        title={t`Events may be missing`}
        lines={rescoredLines(preview, names)}
      />
      <Lines title={t`Will be added`} lines={addedLines(preview, names)} />
      <Differences preview={preview} names={names} />
      {explained.length > 0 ? (
        <Section title={t`Your choice`}>
          {explained.map(({ choice, label, effect }) => (
            <Stack key={choice}>
              <Text variant="name">{label}</Text>
              <Text variant="caption" color="textSecond">
                {effect}
              </Text>
            </Stack>
          ))}
        </Section>
      ) : (
        <Text variant="caption" color="textSecond">
          {restoreNote(preview)}
        </Text>
      )}
    </FormModal>
  );
}
