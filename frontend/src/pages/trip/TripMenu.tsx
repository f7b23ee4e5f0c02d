import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDeleteTrip } from '@/features/trips/model/useDeleteTrip';
import type { OpenTrip } from '@/features/trips/model/useTrip';
import { useShowTrips } from '@/shared/navigation/useShowTrips';
import { ActionMenu, type MenuAction } from '@/shared/ui/ActionMenu';
import { IconButton } from '@/shared/ui/IconButton';
import { useLeaving } from '../share/useLeaving';

export function TripMenu({ trip, isOwner, canEdit }: OpenTrip): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteTrip = useDeleteTrip(trip, useShowTrips());
  const leave = useLeaving(trip);
  const openEditor = (): void => navigation.navigate('TripEditor', { tripId: trip.id });

  const actions: (MenuAction | false)[] = [
    isOwner && canEdit
      ? { label: 'Edit trip', icon: 'pencil-outline', onPress: openEditor }
      : { label: 'Details and lodging', icon: 'information-outline', onPress: openEditor },
    {
      label: 'Trip to-dos',
      icon: 'checkbox-marked-circle-outline',
      onPress: () => navigation.navigate('TripTodos', { tripId: trip.id }),
    },
    {
      label: isOwner ? 'Members and invites' : 'Members',
      icon: 'account-multiple-outline',
      onPress: () => navigation.navigate('Share', { tripId: trip.id }),
    },
    canEdit && {
      label: 'Import calendar',
      icon: 'calendar-import',
      onPress: () => navigation.navigate('CalendarImport', { tripId: trip.id }),
    },
    {
      label: 'Print or export',
      icon: 'printer-outline',
      onPress: () => navigation.navigate('TripExport', { tripId: trip.id }),
    },
    !isOwner && { label: 'Leave trip', icon: 'exit-to-app', danger: true, onPress: leave },
    isOwner && {
      label: 'Delete trip',
      icon: 'trash-can-outline',
      danger: true,
      onPress: deleteTrip,
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        tint="white"
        label="Trip menu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={trip.name}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
