import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { completeWork, startWork } from '@cuebird/dev/server/testing/dubbing';
import { sendUpload } from '@cuebird/dev/server/testing/uploadClient';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import { decideUploadEndpoint } from '@cuebird/domain/moderation/endpoints';
import { editUploadEndpoint, getUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import { getWorkEndpoint } from '@cuebird/domain/works/endpoints';

import { getUploadPrefix } from '../uploadKeys';
import { createVideo } from './mediaFixtures';

export function getUpload(learner, { id }) {
  return learner.call(getUploadEndpoint, { params: { id } });
}

export function getFirstClip(learner, upload) {
  return learner.call(getClipEndpoint, { params: { id: upload.outputs[0].id } });
}

export function editUpload(learner, upload, changes) {
  const request = { params: { id: upload.id }, body: { ...upload, ...changes } };
  return learner.call(editUploadEndpoint, request);
}

/** Returns the steps that tests of uploads and moderation share, bound to server. */
export async function createUploadSteps(server) {
  const video = await createVideo();
  const moderator = await server.createLearner({ role: 'moderator', displayName: 'Noor' });

  const decideUpload = ({ id }, body) =>
    moderator.call(decideUploadEndpoint, { params: { id }, body });

  /** One run can end early, while the creator's job queue is still locked by the previous job. */
  async function runJobsUntilProcessed(learner, upload) {
    await server.runJobs();
    const current = await getUpload(learner, upload);
    return current.state === 'processing' ? runJobsUntilProcessed(learner, upload) : current;
  }

  async function processUpload(learner, files = [video], overrides = {}) {
    return runJobsUntilProcessed(learner, await sendUpload(learner, files, overrides));
  }

  async function publishUpload(...parameters) {
    return decideUpload(await processUpload(...parameters), { decision: 'approve' });
  }

  /** Returns a finished work with a score of 80. */
  async function dubUpload(learner, upload) {
    const { id } = await startWork(learner, upload.outputs[0].id);
    await completeWork(learner, id, () => createAudioWithScore(80));
    await server.runJobs();
    return learner.call(getWorkEndpoint, { params: { id } });
  }

  function listStoredFiles(upload) {
    const directory = join(server.context.config.MEDIA_DIRECTORY, getUploadPrefix(upload));
    const options = { recursive: true, withFileTypes: true };
    const entries = existsSync(directory) ? readdirSync(directory, options) : [];
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  }

  return {
    video,
    moderator,
    decideUpload,
    runJobsUntilProcessed,
    processUpload,
    publishUpload,
    dubUpload,
    listStoredFiles,
  };
}
