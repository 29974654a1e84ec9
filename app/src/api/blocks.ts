import { API, type RequestDetail } from '@releve/core';
import { callApi } from './client';
import { refreshNotifications } from './notifications';
import { defineSubject } from './subject';

const blocks = defineSubject('blocks');

export const blocksQuery = blocks.query(API.listBlocks, {});

/** It also deletes the alerts about that person's classes. Their cards leave through the socket. */
export const blockOtherParty = ({ id, coveredAt }: RequestDetail) =>
  callApi(API.block, { params: { id }, query: { coveredAt: coveredAt ?? undefined } }).finally(() => {
    void blocks.refresh();
    void refreshNotifications();
  });

export const liftBlock = (id: string) => callApi(API.unblock, { params: { id } }).then(blocks.refresh);
