import { selectToday } from '../selectors/deviceSelectors';
import { setExerciseOpenedDate } from '../slices/preferencesSlice';

export const recordExerciseOpened = exerciseId => (dispatch, getState) => {
  dispatch(
    setExerciseOpenedDate({ exerciseId, date: selectToday(getState()) }),
  );
};
