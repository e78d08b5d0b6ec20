import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  FormScreen,
  FormTextField,
  ScreenTitle,
  showToast,
  TimeRangeFields,
} from '../../components';
import { LIMITS } from '../../domain';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { useRecordId } from '../../hooks/useRecordId';
import {
  createScheduleEntry,
  deleteScheduleEntry,
  selectScheduleEntries,
  selectSelectedChild,
  updateScheduleEntry,
} from '../../state';
import { strings } from '../../translations';
import { getChangedFields } from '../../utils/getChangedFields';
import { WeekdayField } from './components/WeekdayField';

const NEW_ENTRY = { title: '', start: '15:00', end: '16:00' };

/** Route params: `entryId` to edit, or the `weekday` of a new entry. */
export function ScheduleEntryFormScreen({ route }) {
  const dispatch = useDispatch();
  const child = useInitialSelection(selectSelectedChild);
  const entry = useInitialSelection(state =>
    selectScheduleEntries(state, child.id).find(
      ({ id }) => id === route.params.entryId,
    ),
  );
  const newEntryId = useRecordId();
  const { title, weekday, start, end } = entry ?? {
    ...NEW_ENTRY,
    weekday: route.params.weekday,
  };
  const form = useForm({ defaultValues: { title, weekday, start, end } });

  async function saveEntry(values) {
    await dispatch(
      entry
        ? updateScheduleEntry(entry.id, getChangedFields(entry, values))
        : createScheduleEntry({ id: newEntryId, childId: child.id, ...values }),
    );
    // The schedule may be showing another day.
    showToast(strings.schedule.saved(strings.common.weekdays[values.weekday]));
  }

  const deletion = entry && {
    label: strings.schedule.delete,
    title: strings.schedule.deleteTitle,
    message: strings.schedule.deleteMessage(entry.title),
    onConfirm: () => dispatch(deleteScheduleEntry(entry.id)),
  };

  return (
    <FormScreen form={form} onSave={saveEntry} deletion={deletion}>
      <ScreenTitle
        title={entry ? strings.schedule.editTitle : strings.schedule.newTitle}
        description={strings.schedule.formDescription(child.name)}
      />
      <FormTextField
        name="title"
        limits={LIMITS.scheduleTitleLength}
        label={strings.schedule.entryTitle}
        placeholder={strings.schedule.entryTitlePlaceholder}
        requiredMessage={strings.schedule.entryTitleRequired}
        enterKeyHint="done"
      />
      <WeekdayField />
      <TimeRangeFields startName="start" endName="end" />
    </FormScreen>
  );
}
