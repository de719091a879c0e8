import { listRadarItems } from '../../database/queries/radar.queries';
import { databaseApi, wrapServiceQuery } from '../../store/database-api';

export const { useGetRadarQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getRadar: build.query({
      queryFn: wrapServiceQuery(async ({ database, adapters }) => {
        const now = adapters.clock.getTime();
        return { now, items: await listRadarItems(database.db, { now }) };
      }),
      providesTags: ['items', 'progress', 'radar'],
    }),
  }),
});
