import type {Connect} from 'vite';
import type {LocalHealthData} from '../../src/lib/health/localHealth';
import {messageOf} from '../export/problems';

/** Hands the export to the page, a run's route and heart rate only when asked. Without one, null. */
export const exportRoutes =
  (data: LocalHealthData | null): Connect.NextHandleFunction =>
  async (request, response) => {
    const {pathname, searchParams} = new URL(request.url!, 'http://localhost');
    const runId = searchParams.get('run') ?? '';
    // Health data stays out of the browser's disk cache.
    response.setHeader('Cache-Control', 'no-store');
    try {
      const answer =
        pathname === '/route'
          ? data?.routeOf(runId)
          : pathname === '/heartRate'
            ? data?.heartRateOf(runId)
            : data;
      const body = JSON.stringify((await answer) ?? null);
      response.setHeader('Content-Type', 'application/json').end(body);
    } catch (error) {
      response
        .writeHead(500, {'Content-Type': 'text/plain'})
        .end(messageOf(error));
    }
  };
