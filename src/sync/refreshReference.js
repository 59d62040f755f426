import { replaceBinTypes } from '../database/binTypeRepository';
import { getSetting, saveSettings } from '../database/settingsRepository';
import { invalidateLocalQueries } from '../store/queryCache';
import { updateSession } from '../store/sessionSlice';

/**
 * Downloads the bin types, farm and user, unless the stored ones already have
 * `referenceVersion`. An idle cycle therefore costs one request.
 */
export const refreshReference = async (
  runtime,
  referenceVersion,
  requestOptions,
) => {
  const { api, database, queryClient, store } = runtime;
  const storedVersion = await database.read(connection =>
    getSetting(connection, 'referenceVersion'),
  );
  if (storedVersion === referenceVersion) {
    return;
  }

  const { binTypes, farm, user } = await queryClient.fetchQuery({
    queryKey: ['reference'],
    queryFn: () => api.getReference(requestOptions),
    staleTime: 0,
  });
  await database.write(async connection => {
    const session = await getSetting(connection, 'session');
    await replaceBinTypes(connection, binTypes);
    await saveSettings(connection, {
      session: { ...session, user },
      farm,
      referenceVersion,
    });
  });
  store.dispatch(updateSession({ user, farm }));
  invalidateLocalQueries(queryClient);
};
