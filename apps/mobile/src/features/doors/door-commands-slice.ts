import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DoorCommandStatus = 'idle' | 'opening' | 'opened';

const initialState: Record<string, DoorCommandStatus> = {};

/** The open command's status by door id, shared by the Open buttons and the quick actions. */
export const doorCommandsSlice = createSlice({
  name: 'doorCommands',
  initialState,
  reducers: {
    doorCommandChanged(
      state,
      action: PayloadAction<{ doorId: string; status: DoorCommandStatus }>,
    ) {
      state[action.payload.doorId] = action.payload.status;
    },
  },
  selectors: {
    selectDoorCommandStatus: (state, doorId: string) => state[doorId] ?? 'idle',
  },
});

export const { doorCommandChanged } = doorCommandsSlice.actions;
export const { selectDoorCommandStatus } = doorCommandsSlice.selectors;
