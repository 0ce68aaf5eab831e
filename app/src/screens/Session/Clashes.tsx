import { useTranslation } from 'react-i18next';
import { previewOf } from '@congress/core/agenda/agenda';
import { rivalsOf } from '@congress/core/agenda/conflicts';
import { findEntry, type Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppSelector } from '../../shared/redux/hooks';
import { useFormat } from '../../shared/utils/useFormat';
import { makeStyles } from '../../styles/theme';

/** What in the user's agenda an entry overlaps, whether or not it is starred yet. */
export function Clashes({
  programme,
  id,
}: {
  programme: Programme;
  id: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const agenda = useAppSelector(selectAgenda);
  const entry = findEntry(programme, id);
  const clashes = entry ? rivalsOf(previewOf(entry, agenda), agenda) : [];
  return (
    clashes.length > 0 && (
      <Card testID="clashes" style={styles.card}>
        {clashes.map(({ card, certain }) => (
          <AppText key={card.id} size={14} color="danger">
            {t(certain ? 'session.clashes' : 'session.mayClash', {
              title: card.session?.title ?? card.meeting?.personName,
              time: format.span(card, programme.zone),
            })}
          </AppText>
        ))}
      </Card>
    )
  );
}

const useStyles = makeStyles(colors => ({
  card: { backgroundColor: colors.dangerTint },
}));
