import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Job } from '@/api/schema.generated';
import { getCallNumber } from '@/components/customers/contact-rules';
import { TrackingQrSheet } from '@/components/tracking/tracking-qr-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { type MenuEntry, MenuSheet } from '@/components/ui/menu-sheet';
import { startPhoneCall } from '@/platform/phone-call';

interface JobMenuButtonsProps {
  job: Job;
  /** Listed after the customer's items. */
  items: MenuEntry[];
  /** The items that change the stage or status. Listed last. */
  statusItems: MenuEntry[];
}

/** The header buttons of a job or quote, with the menu items that both have. */
export function JobMenuButtons({ job, items, statusItems }: JobMenuButtonsProps): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);
  const phone = getCallNumber(job);
  const menuItems: MenuEntry[] = [
    phone !== null && {
      title: 'Call customer',
      icon: 'phone',
      onPress: () => startPhoneCall(phone),
    },
    {
      title: 'View customer',
      icon: 'user',
      onPress: () => navigation.navigate('Customer', { customerId: job.customerId }),
    },
    ...items,
    { title: 'Show tracking QR code', icon: 'qrcode', onPress: () => setIsQrSheetOpen(true) },
    ...statusItems,
  ];
  return (
    <>
      <IconButton
        icon="message-circle"
        label="Messages"
        unreadCount={job.unreadMessageCount.staff}
        onPress={() => navigation.navigate('JobMessages', { jobId: job.id })}
      />
      <IconButton icon="more-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet title={job.number} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
      {isQrSheetOpen && (
        <TrackingQrSheet trackingUrl={job.trackingUrl} onClose={() => setIsQrSheetOpen(false)} />
      )}
    </>
  );
}
