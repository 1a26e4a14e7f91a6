import Button from '../../components/Button';
import Screen from '../../components/Screen';
import TicketList from '../../components/tickets/TicketList';
import TicketsSignIn from '../../components/tickets/TicketsSignIn';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

export default function TicketsScreen() {
  const { user } = useSession();
  if (!user) return <TicketsSignIn />;
  return (
    <Screen
      title={t('tickets.title')}
      backTo="/profile"
      layout="list"
      footer={<Button icon="add" title={t('tickets.new')} href="/tickets/new" />}
    >
      <TicketList />
    </Screen>
  );
}
