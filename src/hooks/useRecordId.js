import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { generateRecordId } from '../state';

/** Returns one id for the life of a form, so a repeated save cannot create a second record. */
export function useRecordId() {
  const dispatch = useDispatch();
  const [recordId] = useState(() => dispatch(generateRecordId()));
  return recordId;
}
