import { TEXT_LIMITS } from '@athlete/core/api/limits';
import { LIMIT_NOTICE } from '@athlete/core/coach/notices';
import { SHARED_DAYS } from '@athlete/core/coach/sharedLogs';
import { urgentKindOf } from '@athlete/core/coach/urgent';
import { useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { ChoiceChip } from '@/components/ui/Chip';
import { Composer } from '@/components/ui/Composer';
import { IconButton } from '@/components/ui/IconButton';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { Conversation } from '@/hooks/coachConversation';
import { useIsOnline } from '@/hooks/online';
import { usePlanNotes } from '@/hooks/planNotes';
import { useCoachDraftStore } from '@/stores/coachDraft';
import { space, TEXT_GROWTH, TOUCH_TARGET } from '@/theme';
import { LogPreview } from './LogPreview';

interface CoachComposerProps {
  conversation: Conversation;
  suggestions: readonly string[];
  inputRef: Ref<TextInput>;
}

export function CoachComposer({ conversation, suggestions, inputRef }: CoachComposerProps): ReactElement {
  const draft = useCoachDraftStore();
  const { text, sharesLogs, planNoteId } = useStore(draft);
  const [previewing, setPreviewing] = useState(false);
  const aboutPlan = usePlanNotes().notes.find(({ id }) => id === planNoteId)?.plan;
  const cannotSend = !useIsOnline() || conversation.isWaiting;

  return (
    <>
      {conversation.hitLimit && (
        <Notice tone="warning" icon="hourglass" title="Daily limit reached" message={LIMIT_NOTICE} />
      )}
      {aboutPlan && (
        <Notice
          tone="plan"
          icon="bookmark"
          message={`Adjusting “${aboutPlan.title}”`}
          action={{ label: 'Cancel', onPress: () => draft.setState({ planNoteId: undefined }) }}
        />
      )}
      {text === '' && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((label) => (
            <ChoiceChip
              key={label}
              label={label}
              tone="plan"
              disabled={cannotSend}
              onPress={() => conversation.send(label)}
            />
          ))}
        </ScrollView>
      )}
      <Composer
        ref={inputRef}
        label="Ask the coach"
        tone="plan"
        limit={TEXT_LIMITS.message}
        value={text}
        onChangeText={(typed) => draft.setState({ text: typed })}
        onSend={conversation.send}
        // Urgent help needs no server, so it is never held back.
        disabled={cannotSend && urgentKindOf(text) === null}
      />
      <Row style={styles.sharing}>
        <SwitchRow
          title={`Include ${SHARED_DAYS} days of logs`}
          growth={TEXT_GROWTH.tight}
          value={sharesLogs}
          onChange={(value) => draft.setState({ sharesLogs: value })}
          style={styles.switch}
        />
        <IconButton
          icon="eye-outline"
          label="Preview what is sent"
          ink="secondary"
          onPress={() => setPreviewing(true)}
        />
      </Row>
      {previewing && <LogPreview onClose={() => setPreviewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginTop: -space.xs },
  suggestions: { gap: space.sm, paddingHorizontal: space.lg },
  sharing: { marginTop: -space.xs, marginBottom: -space.sm },
  switch: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingLeft: space.xs,
    paddingVertical: 0,
  },
});
