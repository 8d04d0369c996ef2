import {
  type FaceProfile,
  type FamilyMemberState,
  useBarrierLogPagesInfiniteQuery,
  useDoorLogPagesInfiniteQuery,
  useListFamilyMembersQuery,
  useListVehiclesQuery,
} from '@kalitka/api-client';
import { ListRow } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FaceStatusPill } from '@/features/faces/face-status-pill';
import { useDateFormat } from '@/i18n/use-date-format';

// Each row runs the same query as its screen, so that screen opens at once and offline. Until the
// query has something to summarise, the row describes the screen instead.

interface AccessRowProps {
  addressId: string;
}

export function FamilyRow({ addressId }: AccessRowProps) {
  const { t } = useTranslation(['access', 'family']);
  const members = useListFamilyMembersQuery({ addressId }).currentData?.items ?? [];

  function describeCount(state: Exclude<FamilyMemberState, 'revoked'>) {
    const count = members.filter((member) => member.state === state).length;
    return count > 0 ? t(`family.${state}`, { count }) : null;
  }
  const summary = [describeCount('active'), describeCount('invited')].filter(Boolean).join(', ');

  return (
    <ListRow
      icon="people-outline"
      title={t('family:title')}
      subtitle={summary || t('family.description')}
      onPress={() => router.navigate('/family')}
    />
  );
}

export function FaceRow({ faces = [] }: { faces?: FaceProfile[] }) {
  const { t } = useTranslation(['access', 'faces']);
  const ownFaces = faces.filter((face) => face.isCurrentUser);
  const face =
    ownFaces.find(({ state }) => state === 'active') ??
    ownFaces.find(({ state, syncStatus }) => state !== 'none' || syncStatus !== 'synced');

  return (
    <ListRow
      icon="scan-outline"
      title={t('faces:title')}
      subtitle={face?.doorName ?? t('face.description')}
      trailing={face && <FaceStatusPill face={face} />}
      onPress={() => router.navigate('/faces')}
    />
  );
}

export function VehiclesRow({ addressId }: AccessRowProps) {
  const { t } = useTranslation(['access', 'vehicles']);
  const vehicles = useListVehiclesQuery({ addressId }).currentData?.items ?? [];
  const count = vehicles.filter(({ syncStatus }) => syncStatus !== 'revoking').length;

  return (
    <ListRow
      icon="car-sport-outline"
      title={t('vehicles:title')}
      subtitle={count > 0 ? t('vehicles.count', { count }) : t('vehicles.description')}
      onPress={() => router.navigate('/vehicles')}
    />
  );
}

export function BarrierLogRow({ addressId }: AccessRowProps) {
  const { t } = useTranslation(['access', 'barrier']);
  const { formatInlineDateTime } = useDateFormat();
  const events = useBarrierLogPagesInfiniteQuery({ addressId }).currentData?.pages[0]?.items;
  const lastPassage = events?.find(({ source }) => source !== 'denied');

  return (
    <ListRow
      icon="swap-vertical-outline"
      title={t('barrier:title')}
      subtitle={
        lastPassage
          ? t(`barrierLog.${lastPassage.direction}`, { time: formatInlineDateTime(lastPassage.at) })
          : t('barrierLog.description')
      }
      onPress={() => router.navigate('/barrier-log')}
    />
  );
}

export function DoorLogRow({ addressId }: AccessRowProps) {
  const { t } = useTranslation(['access', 'doorLog']);
  const { formatInlineDateTime } = useDateFormat();
  const openings = useDoorLogPagesInfiniteQuery({ addressId }).currentData?.pages[0]?.items;
  const lastOpening = openings?.find(({ result }) => result === 'opened');

  return (
    <ListRow
      icon="time-outline"
      title={t('doorLog:title')}
      subtitle={
        lastOpening
          ? t('doorLog.lastOpening', { time: formatInlineDateTime(lastOpening.at) })
          : t('doorLog.description')
      }
      onPress={() => router.navigate('/door-log')}
    />
  );
}
