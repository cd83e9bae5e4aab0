import { nanoid } from 'nanoid';

import { noticeShown } from '../noticeSlice';
import { reportUsage } from '../settingsSlice';
import { selectBag, selectBagDiscs, selectDisc } from './bagSelectors';
import { bagCreated, bagReordered, entryAdded, entryEdited } from './inventorySlice';

const now = () => new Date().toISOString();
const withId = (customDisc) => customDisc && { ...customDisc, id: nanoid() };

/** Returns the new bag's id. */
export const createBag = (name) => (dispatch) => (
  dispatch(bagCreated({ id: nanoid(), name, createdAt: now() })).payload.id
);

/** Returns whether the entry is in a bag. A form keeps one `id`, so a double tap saves once. */
export const addEntry = ({ customDisc, ...entry }) => (dispatch, getState) => {
  if (selectDisc(getState(), entry.id)) return true;
  dispatch(entryAdded({ ...entry, customDisc: withId(customDisc), addedAt: now() }));
  const disc = selectDisc(getState(), entry.id);
  if (!disc) return false;
  dispatch(noticeShown(`Added ${disc.name} to ${selectBag(getState(), disc.bagId).name}`));
  dispatch(reportUsage('add_to_bag'));
  return true;
};

/** Moves a disc some places down the order on screen, which then becomes the manual order. */
export const shiftEntry = (disc, places) => (dispatch, getState) => {
  const entryIds = selectBagDiscs(getState(), disc.bagId).map(({ id }) => id);
  const from = entryIds.indexOf(disc.id);
  const to = from + places;
  if (to === from || !entryIds[to]) return;
  entryIds.splice(to, 0, ...entryIds.splice(from, 1));
  dispatch(bagReordered({ id: disc.bagId, entryIds }));
};

export const editEntry = ({ customDisc, ...edits }) => (
  entryEdited({ ...edits, customDisc: withId(customDisc) })
);
