import { DATE_ORDERS } from '@admissions/rules';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Banner, ChoiceChips } from '../../components';
import { Question } from './Question';

/** The indexes of the date columns whose values cannot tell their order, and for which the person has not said it. */
export const undecidedColumns = ({ columns }) => columns.flatMap(({ dates }, index) => (dates && !dates.order ? [index] : []));

/** For each column of dates in figures, one of them in words, or read both ways where the person must choose. */
export function DateOrders({ preview: { columns }, choices, change }) {
  const { t } = useTranslation('sheets');
  const choose = (index, order) => change({ date_orders: columns.map((_, at) => (at === index ? order : (choices.date_orders?.[at] ?? null))) });

  return columns.map(({ header, dates }, index) => {
    if (!dates) return null;
    const chosen = choices.date_orders?.[index] ?? dates.order;
    const inWords = (order) => (dates.readings[order] ? dayjs(dates.readings[order]).format('D MMMM YYYY') : t('dates.noDate'));
    if (dates.settled) {
      const message = t('dates.reading', { example: dates.example, date: inWords(chosen) });
      return <Banner key={index} icon={CalendarDays} title={t(`dates.settled.${chosen}`, { header })} message={message} />;
    }
    return (
      <Question key={index} title={t('dates.question', { header, example: dates.example })} help={t(`dates.${chosen ?? 'unknown'}`)} isOpen={!chosen}>
        <ChoiceChips
          label={header}
          options={DATE_ORDERS.map((value) => ({ value, label: inWords(value) }))}
          value={chosen}
          onChange={(order) => choose(index, order)}
        />
      </Question>
    );
  });
}
