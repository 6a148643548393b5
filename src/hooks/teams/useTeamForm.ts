import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Coordinates } from '@domain/geo';
import { teamInputSchema, type Team, type TeamInput } from '@domain/teams';
import { TEAM_COLORS } from '@/assets/theme/teamColors';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useRows } from '@/hooks/rows/useRows';
import { useCreateId } from '@/hooks/runtime/useCreateId';

const teamFormSchema = teamInputSchema
  .pick({ color: true, id: true, name: true })
  .extend({ hasStation: z.boolean(), station: z.custom<Coordinates | null>() })
  .refine(({ hasStation, station }) => !hasStation || station !== null, { path: ['station'] })
  .transform(({ hasStation, station, ...fields }): TeamInput => ({
    ...fields,
    station_lat: hasStation ? station?.lat : null,
    station_lng: hasStation ? station?.lng : null,
  }));

function getStation({ station_lat: lat, station_lng: lng }: Team): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Without `team`, it starts with a new id and the first color that no team has. */
export function useTeamForm(
  team: Team | undefined,
): UseFormReturn<z.input<typeof teamFormSchema>, unknown, TeamInput> {
  const createId = useCreateId();
  const [id] = useState(() => team?.id ?? createId());
  const usedColors = new Set(useRows('teams').map(({ color }) => color));
  const unusedColor = TEAM_COLORS.find(({ value }) => !usedColors.has(value)) ?? TEAM_COLORS[0];
  const station = team ? getStation(team) : null;
  return useZodForm(teamFormSchema, {
    color: team?.color ?? unusedColor.value,
    hasStation: station !== null,
    id,
    name: team?.name ?? '',
    station,
  });
}
