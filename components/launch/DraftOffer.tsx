import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { sum } from 'simple-statistics';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { useAttempt } from '@/components/ui/useAttempt';
import { ATTEMPTS_OF_A_SET } from '@/lib/live/live-set';
import { formatDay, formatStartTime } from '@/lib/locale/dates';
import { formatClock, plural } from '@/lib/locale/numbers';
import { countOf, type Draft, type Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { saveRemedy } from '@/lib/storage/wording';
import { WHY_UNCONFIRMED } from '@/lib/summary/unsaved-sets';
import { countsText } from '@/lib/targets/workout-text';
import { drafts } from '@/stores/drafts';
import { useHistory } from '@/stores/history';

/** What the title and the buttons take. The list scrolls in the rest. */
const SURROUNDINGS_HEIGHT = 240;
const MIN_LIST_HEIGHT = 64;

/** Sets of one exercise, variation and day share a line, so that many leave room for Save. */
function SetsLine({ sessions }: { sessions: Session[] }) {
  const [first] = sessions;
  const counts = sessions.map(countOf);
  const reps = plural(sum(counts), 'rep');
  const span =
    sessions.length === 1 && first.activeSeconds !== null
      ? formatClock(first.activeSeconds)
      : plural(sessions.length, 'set');
  return (
    <View accessible>
      <Text className="font-semibold">
        {exerciseLabel(first)}: {reps} in {span}
      </Text>
      <Text kind="caption">
        {formatDay(first.day)}, {formatStartTime(first)}
        {sessions.length > 1 && `: ${countsText(counts)}`}
      </Text>
    </View>
  );
}

const lineOf = (session: Session) => `${session.day} ${exerciseLabel(session)}`;

/** A lone rep and shallow ones are more often no set than one. */
const isLikelyASet = ({ session: { partials }, unconfirmed }: Draft) =>
  unconfirmed === 'onlyPartials'
    ? sum(Object.values(partials)) - partials.tooShallow >= ATTEMPTS_OF_A_SET
    : unconfirmed !== 'loneRep';

interface Props {
  sets: Draft[];
  saving: ReturnType<typeof useAttempt>;
  /** The sets stay stored, and are offered again at the next launch. */
  onPutOff: () => void;
}

/** The body of the dialog that offers every interrupted set. An unconfirmed one has a switch. */
export function DraftOffer({ sets, saving, onPutOff }: Props) {
  const { attempt, failed, error } = saving;
  const { height } = useWindowDimensions();
  const [discarding, setDiscarding] = useState(false);
  const them = sets.length === 1 ? 'it' : `all ${sets.length} sets`;
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isChosen = (draft: Draft) => choices[draft.session.id] ?? isLikelyASet(draft);
  const confirmed = sets.filter(({ unconfirmed }) => !unconfirmed).map(({ session }) => session);

  async function save() {
    const chosen = sets.filter(isChosen).map(({ session, reps }) => ({ session, reps }));
    await useHistory.getState().save(...chosen);
    await drafts.discard(sets.filter((draft) => !isChosen(draft)));
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        style={{ maxHeight: Math.max(MIN_LIST_HEIGHT, height - SURROUNDINGS_HEIGHT) }}
        className="border-y-hairline border-border web:outline-none"
        contentContainerClassName="gap-2 py-2"
        nestedScrollEnabled
      >
        {/* First, since a low screen may show no more. */}
        {sets.map(
          (draft) =>
            draft.unconfirmed && (
              <SwitchRow
                key={draft.session.id}
                label={`${exerciseLabel(draft.session)}: ${plural(countOf(draft.session), 'rep')}`}
                hint={WHY_UNCONFIRMED[draft.unconfirmed]}
                on={isChosen(draft)}
                onChange={(on) => setChoices({ ...choices, [draft.session.id]: on })}
              />
            ),
        )}
        {[...new Set(confirmed.map(lineOf))].map((line) => (
          <SetsLine key={line} sessions={confirmed.filter((session) => lineOf(session) === line)} />
        ))}
      </ScrollView>
      {discarding ? (
        <>
          <ErrorText>Discard {them}? This cannot be undone.</ErrorText>
          {/* Keep comes where Discard was, so that a double tap destroys nothing. */}
          <View className="flex-row flex-wrap gap-3">
            <Button
              className="grow"
              label="Keep"
              look="outline"
              onPress={() => setDiscarding(false)}
            />
            <Button
              className="grow"
              label="Discard"
              look="destructive"
              onPress={() => drafts.discard(sets)}
            />
          </View>
        </>
      ) : (
        <>
          {failed && <ErrorText>It could not be saved. {saveRemedy(error)}</ErrorText>}
          <View className="flex-row flex-wrap gap-3">
            <Button
              className="grow"
              label="Discard"
              look="outline"
              onPress={() => setDiscarding(true)}
            />
            <Button
              className="grow"
              label={failed ? 'Retry' : 'Save'}
              disabled={!sets.some(isChosen)}
              onPress={() => attempt(save)}
            />
          </View>
          {failed && <Button label="Ask me next time" look="ghost" onPress={onPutOff} />}
        </>
      )}
    </>
  );
}
