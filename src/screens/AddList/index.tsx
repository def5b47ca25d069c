import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LeadAndList } from '../../components/LeadAndList';
import {
  Button,
  CardList,
  EmptyState,
  Header,
  Heading,
  IconButton,
  Screen,
  Section,
  Segments,
  size,
  space,
  Stack,
  Text,
  useClearHeight,
  useLayout,
} from '../../design-system';
import { addPlayers, tickedPlayers } from '../../engine/lists/preview';
import { captainOf } from '../../engine/teams/players';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { tellOnceSaved } from '../../flows/storageWarnings';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { newId } from '../../platform/newId';
import { ignoredColumnsText, listQuestions } from '../../presenters/lists';
import { refusalText } from '../../presenters/refusals';
import type { RootScreenProps } from '../../routes';
import { runOnTeam, useSquad } from '../../store/teams';
import { LISTED_ROW, ListedPlayer } from './ListedPlayer';
import { RowEditor } from './RowEditor';
import { SourceField } from './SourceField';
import { useListSource } from './useListSource';
import { usePreview } from './usePreview';

/** What the header and the footer take, and the words around the field. */
const [BARS_HEIGHT, LABELS_HEIGHT] = [126, 76];

export function AddList({ route, navigation }: RootScreenProps<'AddList'>) {
  const { teamId } = route.params;
  // The squad as it was, or every row would untick itself as the screen slides away.
  const [squad] = useState(useSquad(teamId));
  const source = useListSource();
  const { rows, open, refusal, ignoredColumns, choose, change } = usePreview(
    source.text,
    teamId,
    squad,
  );
  const [editedId, setEditedId] = useState<string>();
  const release = useLeaveGuard(rows.length > 0);
  const { isLandscape, height } = useLayout();
  const room = useClearHeight() - BARS_HEIGHT;
  const fieldHeight = Math.round(height * (isLandscape ? 0.27 : 0.19));
  const joining = tickedPlayers(rows);
  const edited = rows.find(({ player }) => player.id === editedId);
  const hasNumbers = rows.some(({ player }) => player.number);

  function add() {
    const clashing = rows.filter(({ clashesWith }) => clashesWith).at(-1);
    if (clashing) {
      setEditedId(clashing.player.id);
    } else if (
      navigation.isFocused() &&
      acceptedOrTold(runOnTeam(teamId, addPlayers(joining, newId)))
    ) {
      release();
      navigation.goBack();
      tellOnceSaved(
        plural(joining.length, {
          one: '# player added',
          other: '# players added',
        }),
      );
    }
  }

  const sourceAndQuestions = (
    <Stack gap="md">
      <SourceField
        source={source}
        error={refusal && refusalText(refusal)}
        height={fieldHeight}
      />
      {listQuestions().map(({ key, title, options }) => {
        const value = open[key];
        return (
          value && (
            <Section key={key} title={title}>
              <Segments
                label={title}
                options={options}
                value={value}
                onChange={reading => choose({ [key]: reading })}
              />
            </Section>
          )
        );
      })}
      {ignoredColumns.length > 0 && (
        <Text variant="caption" color="textSecond" numberOfLines={4}>
          {ignoredColumnsText(ignoredColumns)}
        </Text>
      )}
    </Stack>
  );

  return (
    <Screen
      narrow
      scrolls={false}
      header={
        <Header
          title={t`Add a list`}
          onBack={() => navigation.goBack()}
          actions={
            Boolean(source.text) && (
              <IconButton
                icon="pickFile"
                label={t`Pick a CSV or Excel file`}
                onPress={source.pickFile}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={plural(joining.length, {
            0: 'Add players',
            one: 'Add # player',
            other: 'Add # players',
          })}
          tone="primary"
          disabled={joining.length === 0}
          onPress={add}
        />
      }
    >
      <LeadAndList lead={sourceAndQuestions}>
        {(scrolling, lead) => (
          <CardList
            {...scrolling}
            rowProps={LISTED_ROW}
            data={rows}
            keyExtractor={({ player }) => player.id}
            initialNumToRender={Math.ceil(
              (room - (lead ? fieldHeight + LABELS_HEIGHT : 0)) / size.row,
            )}
            // Android would take the field's focus along with its view.
            removeClippedSubviews={false}
            ListHeaderComponent={
              <Stack gap="lg" style={styles.above}>
                {lead}
                {rows.length > 0 && (
                  <Heading>{t`Tap a row to change it`}</Heading>
                )}
              </Stack>
            }
            ListEmptyComponent={
              lead ? undefined : (
                <EmptyState
                  title={t`The players show here`}
                  message={t`Paste the list as it is. Greetings and headings are left out.`}
                />
              )
            }
            renderItem={({ item, index }) => (
              <ListedPlayer
                row={item}
                ruled={index > 0}
                hasNumbers={hasNumbers}
                captain={captainOf(squad)}
                onChange={change}
                onOpen={setEditedId}
              />
            )}
          />
        )}
      </LeadAndList>
      {edited && (
        <RowEditor
          player={edited.player}
          squad={[...joining, ...squad]}
          onChange={change}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space.sm } });
