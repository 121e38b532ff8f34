import { LONGEST_LINE, type Transcript, type TranscriptLine } from '@mynah/core/api/transcripts';
import { formatClock } from '@mynah/core/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Input } from '@/components/ui/Input';
import { LoadingScreen } from '@/components/ui/LoadingScreen';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOwnTranscript, useSaveTranscript } from '@/hooks/useTranscripts';
import { toast } from '@/stores/toast';
import { space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { LineList } from './LineList';
import { LineRow } from './LineRow';

interface LineFieldProps {
  startMs: number;
  text: string;
  onChange: (text: string) => void;
  onDone: () => void;
}

function LineField({ startMs, text, onChange, onDone }: LineFieldProps) {
  const { t } = useTranslation();
  const label = t('transcript.lineAt', { time: formatClock(startMs) });
  return (
    <View style={styles.field}>
      <Field label={label}>
        <Input
          label={label}
          value={text}
          maxLength={LONGEST_LINE}
          multiline
          autoFocus
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={onChange}
          onSubmitEditing={onDone}
        />
      </Field>
    </View>
  );
}

function TranscriptForm({ transcript, ...frame }: { transcript: Transcript; title: string; back: string }) {
  const { t } = useTranslation();
  const save = useSaveTranscript(transcript);
  const [openMs, setOpenMs] = useState<number>();
  const [typedByStart, setTyped] = useState<Record<number, string>>({});
  const edits = transcript.lines.flatMap((line, index) => {
    const text = typedByStart[line.startMs] ?? line.text;
    return text === line.text ? [] : { index, text };
  });
  const leave = useLeaveGuard(edits.length > 0);
  const closeLine = () => setOpenMs(undefined);

  function onSuccess() {
    toast(t('transcript.saved'));
    leave(() => goBack(frame.back));
  }

  function renderLine({ startMs, text: stored }: TranscriptLine) {
    const line = { startMs, text: typedByStart[startMs] ?? stored };
    if (startMs !== openMs || save.isPending) {
      return <LineRow {...line} mark={line.text === stored ? undefined : 'edited'} onPress={setOpenMs} />;
    }
    const change = (text: string) => setTyped((typed) => ({ ...typed, [startMs]: text }));
    return <LineField {...line} onChange={change} onDone={closeLine} />;
  }

  const submit = () => save.mutate(edits, { onSuccess });
  const hint = (
    <Text variant="summary" style={styles.hint}>
      {t('transcript.editHint')}
    </Text>
  );
  return (
    <Screen
      {...frame}
      scroll={false}
      actions={<HeaderButton label={t('common.save')} loading={save.isPending} onPress={submit} />}
    >
      {/* A search draws the lines anew, and an open one would take the focus and the rest of the typing. */}
      <LineList lines={transcript.lines} header={hint} renderLine={renderLine} onSearch={closeLine} />
    </Screen>
  );
}

export function EditTranscriptScreen({ episodeId, id }: { episodeId: string; id: string }) {
  const { t } = useTranslation();
  const frame = { title: t('transcript.edit'), back: `/publish/${episodeId}` };
  return (
    <LoadingScreen query={useOwnTranscript(episodeId, id)} {...frame}>
      {(transcript) => <TranscriptForm transcript={transcript} {...frame} />}
    </LoadingScreen>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: space.sm }, hint: { marginBottom: space.sm } });
