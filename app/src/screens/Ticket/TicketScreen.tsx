export default function TicketScreen() {
  return null;
}
