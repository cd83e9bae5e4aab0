import {
  checkBagName, checkCustomDisc, checkEntryDetails, flightOf, newBagRefusal, newEntryRefusal,
} from '@bagwright/discs';
import { createSlice } from '@reduxjs/toolkit';

import { moldsIn } from '../catalog/catalogSelectors';
import { snapshotDownloaded } from '../catalog/catalogSlice';

const find = (items, id) => items.find((item) => item.id === id);

const cacheOf = (mold) => ({
  moldId: mold?.id ?? null,
  cachedName: mold?.name ?? null,
  cachedBrand: mold?.brand ?? null,
  cachedType: mold?.type ?? null,
  cachedFlight: mold ? flightOf(mold) : null,
  discontinued: false,
});

const nextSortIndex = (state, bagId) => 1 + Math.max(
  -1,
  ...state.entries.filter((entry) => entry.bagId === bagId).map((entry) => entry.sortIndex),
);

const isRefused = (details, customDisc) => Boolean(
  checkEntryDetails(details).errors || (customDisc && checkCustomDisc(customDisc).errors),
);

function applyEdits(state, entry, details, customDisc) {
  Object.assign(entry, checkEntryDetails(details).value);
  if (!customDisc) return;
  if (!entry.customDiscId) {
    Object.assign(entry, cacheOf(null), { customDiscId: customDisc.id });
    state.customDiscs.push({ id: customDisc.id });
  }
  Object.assign(find(state.customDiscs, entry.customDiscId), checkCustomDisc(customDisc).value);
}

function deleteEntries(state, isDoomed) {
  const doomedDiscIds = state.entries.filter(isDoomed).map((entry) => entry.customDiscId);
  state.customDiscs = state.customDiscs.filter((disc) => !doomedDiscIds.includes(disc.id));
  state.entries = state.entries.filter((entry) => !isDoomed(entry));
}

const slice = createSlice({
  name: 'inventory',
  initialState: { bags: [], entries: [], customDiscs: [], lastBagId: null },
  reducers: {
    bagCreated(state, { payload: { id, name, createdAt } }) {
      const { value, error } = checkBagName(name, state.bags);
      if (error || newBagRefusal(state.bags.length)) return;
      const sort = { key: 'manual', descending: false };
      state.bags.push({ id, name: value, position: state.bags.length, createdAt, sort });
      state.lastBagId = id;
    },
    bagRenamed(state, { payload: { id, name } }) {
      const bag = find(state.bags, id);
      const { value } = checkBagName(name, state.bags.filter((other) => other !== bag));
      if (bag && value) bag.name = value;
    },
    bagChosen(state, { payload: id }) {
      if (find(state.bags, id)) state.lastBagId = id;
    },
    bagSorted(state, { payload: { id, sort } }) {
      const bag = find(state.bags, id);
      if (bag) bag.sort = sort;
    },
    bagReordered(state, { payload: { id, entryIds } }) {
      const bag = find(state.bags, id);
      if (!bag) return;
      bag.sort = { key: 'manual', descending: false };
      state.entries.filter((entry) => entry.bagId === id).forEach((entry) => {
        entry.sortIndex = entryIds.indexOf(entry.id);
      });
    },
    bagDeleted(state, { payload: id }) {
      deleteEntries(state, (entry) => entry.bagId === id);
      state.bags = state.bags.filter((bag) => bag.id !== id);
      state.bags.forEach((bag, position) => { bag.position = position; });
      if (state.lastBagId === id) state.lastBagId = null;
    },
    entryAdded(state, { payload: { id, bagId, mold, customDisc, details, addedAt } }) {
      if (newEntryRefusal(state.entries.length) || isRefused(details, customDisc)) return;
      if (find(state.entries, id) || !find(state.bags, bagId)) return;
      const entry = {
        id,
        bagId,
        ...cacheOf(mold),
        customDiscId: null,
        sortIndex: nextSortIndex(state, bagId),
        addedAt,
        photoUri: null,
      };
      applyEdits(state, entry, details, customDisc);
      state.entries.push(entry);
      state.lastBagId = bagId;
    },
    // Given a `customDisc`, a catalog entry becomes a custom one in place.
    entryEdited(state, { payload: { id, customDisc, details } }) {
      const entry = find(state.entries, id);
      if (entry && !isRefused(details, customDisc)) applyEdits(state, entry, details, customDisc);
    },
    entryMoved(state, { payload: { id, bagId } }) {
      const entry = find(state.entries, id);
      if (!entry || entry.bagId === bagId || !find(state.bags, bagId)) return;
      Object.assign(entry, { bagId, sortIndex: nextSortIndex(state, bagId) });
    },
    entryDeleted(state, { payload: id }) {
      deleteEntries(state, (entry) => entry.id === id);
    },
  },
  extraReducers: (builder) => builder.addCase(snapshotDownloaded, (state, { payload }) => {
    state.entries.filter((entry) => entry.moldId).forEach((entry) => {
      const mold = moldsIn(payload.snapshot)(entry.moldId);
      if (mold) Object.assign(entry, cacheOf(mold));
      // A snapshot overtaken while it downloaded may lack a mold only because that is newer.
      else if (!payload.isOvertaken) entry.discontinued = true;
    });
  }),
});

export const {
  bagCreated,
  bagRenamed,
  bagChosen,
  bagSorted,
  bagReordered,
  bagDeleted,
  entryAdded,
  entryEdited,
  entryMoved,
  entryDeleted,
} = slice.actions;
export default slice.reducer;
