import { API } from '@releve/core';
import { callApi } from './client';
import { refreshNotifications } from './notifications';
import { defineSubject } from './subject';

const blocks = defineSubject('blocks');

export const blocksQuery = blocks.query(API.listBlocks, {});

/** It also deletes the alerts about that person's classes. Their cards leave through the socket. */
export const blockOtherParty = (requestId: string) =>
  callApi(API.block, { params: { id: requestId } }).finally(() => {
    void blocks.refresh();
    void refreshNotifications();
  });

export const liftBlock = (id: string) => callApi(API.unblock, { params: { id } }).then(blocks.refresh);
