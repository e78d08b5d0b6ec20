import { useController, useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  DateTimeField,
  Field,
  FormScreen,
  ScreenTitle,
  SegmentedControl,
} from '../../components';
import { useInitialSelection } from '../../hooks/useInitialSelection';
import { useRecordId } from '../../hooks/useRecordId';
import {
  createGrowthRecord,
  deleteGrowthRecord,
  selectGrowthRecords,
  selectSelectedChild,
  selectToday,
  selectUnitSystem,
  setUnitSystem,
  updateGrowthRecord,
} from '../../state';
import { strings } from '../../translations';
import { formatDate } from '../../utils/format';
import { getChangedFields } from '../../utils/getChangedFields';
import { MeasurementFields } from './components/MeasurementFields';
import { getFormValues, getRecordFields } from './growthFormValues';

export function GrowthFormScreen({ route }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const unitSystem = useSelector(selectUnitSystem);
  const child = useInitialSelection(selectSelectedChild);
  const record = useInitialSelection(state =>
    selectGrowthRecords(state, child.id).find(
      ({ id }) => id === route.params?.recordId,
    ),
  );
  const newRecordId = useRecordId();
  const form = useForm({
    defaultValues: getFormValues(record ?? { date: today }),
  });
  const { field: date, fieldState: dateState } = useController({
    control: form.control,
    name: 'date',
    rules: {
      validate: {
        // A member in a later time zone may have saved a date that is still ahead here.
        isNotInFuture: value =>
          value <= today ||
          value === record?.date ||
          strings.growth.dateInFuture,
        isNotBeforeBirth: value =>
          value >= child.birthDate ||
          strings.growth.dateBeforeBirth(child.name),
      },
    },
  });

  const getEditedFields = values =>
    getChangedFields(
      getRecordFields(form.formState.defaultValues, unitSystem),
      getRecordFields(values, unitSystem),
    );

  function saveRecord(values) {
    return dispatch(
      record
        ? updateGrowthRecord(record.id, getEditedFields(values))
        : createGrowthRecord({
            id: newRecordId,
            childId: child.id,
            ...getRecordFields(values, unitSystem),
          }),
    );
  }

  function changeUnitSystem(nextUnitSystem) {
    const convertedValues = getFormValues({
      ...record,
      date: date.value,
      ...getEditedFields(form.getValues()),
    });
    form.reset(convertedValues, { keepDefaultValues: true });
    dispatch(setUnitSystem(nextUnitSystem));
  }

  const deletion = record && {
    label: strings.growth.delete,
    title: strings.growth.deleteTitle,
    message: strings.growth.deleteMessage(formatDate(record.date)),
    onConfirm: () => dispatch(deleteGrowthRecord(record.id)),
  };

  return (
    <FormScreen form={form} onSave={saveRecord} deletion={deletion}>
      <ScreenTitle
        title={record ? strings.growth.editTitle : strings.growth.newTitle}
        description={strings.growth.formDescription(child.name)}
      />
      <MeasurementFields measure="heightCm" unitSystem={unitSystem} />
      <MeasurementFields measure="weightKg" unitSystem={unitSystem} />
      <DateTimeField
        mode="date"
        label={strings.growth.date}
        value={date.value}
        onChange={date.onChange}
        minimumDate={child.birthDate}
        maximumDate={today}
        error={dateState.error?.message}
      />
      <Field label={strings.growth.units}>
        <SegmentedControl
          label={strings.growth.units}
          options={strings.growth.unitSystems}
          value={unitSystem}
          onChange={changeUnitSystem}
        />
      </Field>
    </FormScreen>
  );
}
