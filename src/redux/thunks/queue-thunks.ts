import { v4 as createUuid } from 'uuid';
import { reportError } from '../../services/report-error';
import { isSetAside, type Operation } from '../../services/sync/operation';
import {
  removeOperation,
  saveOperation,
} from '../../services/sync/operation-store';
import { selectOperations, selectSetAsideOperations } from '../selectors';
import {
  operationEnqueued,
  operationsRemoved,
  operationUpdated,
} from '../slices/queue-slice';
import type { StoreState, StoreThunk } from '../types';

type NewOperation = Pick<Operation, 'type' | 'checkInId' | 'payload'>;

/** Throws, and changes nothing, when the durable write fails. */
export function enqueueOperation(newOperation: NewOperation): StoreThunk {
  return (dispatch, getState, { adapters, syncLoop }) => {
    const operation: Operation = {
      ...newOperation,
      opId: createUuid(),
      sequence: (selectOperations(getState()).at(-1)?.sequence ?? 0) + 1,
      attempts: 0,
      lastError: null,
      acknowledgedRevision: null,
    };
    saveOperation(adapters.storage.queue, operation);
    dispatch(operationEnqueued(operation));
    void syncLoop.sendOperations();
  };
}

/** A failed write only causes a repeated request after a restart, which the server accepts. */
export function updateOperation(operation: Operation): StoreThunk {
  return (dispatch, _getState, { adapters }) => {
    try {
      saveOperation(adapters.storage.queue, operation);
    } catch (error) {
      reportError(`Updating opId ${operation.opId} failed`, error);
    }
    dispatch(operationUpdated(operation));
  };
}

export function removeOperations(operations: Operation[]): StoreThunk {
  return (dispatch, _getState, { adapters }) => {
    const opIds = operations.map(operation => operation.opId);
    if (opIds.length > 0) {
      opIds.forEach(opId => removeOperation(adapters.storage.queue, opId));
      dispatch(operationsRemoved(opIds));
    }
  };
}

function findSetAsideOperation(
  state: StoreState,
  opId: string,
): Operation | undefined {
  return selectSetAsideOperations(state).find(
    operation => operation.opId === opId,
  );
}

/** Returns a set-aside operation to the queue. */
export function retryOperation(opId: string): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { syncLoop }) => {
    const operation = findSetAsideOperation(getState(), opId);
    if (operation) {
      dispatch(updateOperation({ ...operation, lastError: null }));
      await syncLoop.sync();
    }
  };
}

/** Deletes a set-aside operation. Dismissing a create also deletes its undo. */
export function dismissOperation(opId: string): StoreThunk {
  return (dispatch, getState) => {
    const dismissed = findSetAsideOperation(getState(), opId);
    if (!dismissed) {
      return;
    }
    const dependentOperations = selectOperations(getState()).filter(
      operation =>
        operation.checkInId === dismissed.checkInId &&
        operation.sequence >= dismissed.sequence,
    );
    dispatch(removeOperations(dependentOperations));
  };
}

/** The set-aside create that `undo` refers to. The server holds neither of the two. */
export function findRefusedCreate(
  state: StoreState,
  undo: Operation,
): Operation | undefined {
  return selectOperations(state).find(
    operation =>
      operation.checkInId === undo.checkInId && isSetAside(operation),
  );
}
