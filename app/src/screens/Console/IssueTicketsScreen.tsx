import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MOST_TICKETS,
  readAddressList,
  ticketOrder,
} from '@congress/core/console/fields';
import { role } from '@congress/core/contract/fields';
import { ROLES } from '@congress/core/people';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { api } from '../../shared/redux/appStore';
import { toast } from '../../shared/services/toast';
import { Editor } from './parts/Editor';
import { useConsole } from './parts/useConsole';

const orderFields = z.object({
  list: z
    .string()
    .refine(list => list.trim() !== '', 'required')
    .refine(list => readAddressList(list).wrong.length === 0, 'email')
    .refine(
      list => readAddressList(list).emails.length <= MOST_TICKETS,
      'tooManyAddresses',
    ),
  role: z.union([role, z.literal('')]),
  type: ticketOrder.shape.type.unwrap(),
});

export default function IssueTicketsScreen() {
  const { t } = useTranslation();
  const { params } = useConsole();
  async function issue(order: z.output<typeof orderFields>) {
    const body = {
      emails: readAddressList(order.list).emails,
      role: order.role || undefined,
      type: order.type || undefined,
    };
    toast(
      t('console.issued', await api.call('issueTickets', { params, body })),
    );
  }
  return (
    <Editor
      title={t('console.issue')}
      saveLabel={t('console.issue')}
      schema={orderFields}
      initial={{ list: '', role: '', type: '' }}
      save={issue}
    >
      {({ control, getValues, formState }) => {
        const wrong = formState.errors.list
          ? readAddressList(getValues('list')).wrong
          : [];
        return (
          <>
            <FormText
              control={control}
              name="list"
              label={t('import.columnFields.emails')}
              hint={t('console.listHint')}
              multiline
              autoCapitalize="none"
              autoCorrect={false}
            />
            {wrong.length > 0 && (
              <Banner
                inset
                tone="danger"
                message={t('console.notAddresses', {
                  list: wrong.slice(0, 10).join('; '),
                })}
              />
            )}
            <FormChoice
              control={control}
              name="role"
              label={t('console.role')}
              options={[
                { value: '', label: t('console.usualRole') },
                ...ROLES.map(value => ({ value, label: t(`roles.${value}`) })),
              ]}
            />
            <AppText size={12} color="secondary">
              {t('console.usualRoleHint')}
            </AppText>
            <FormText
              control={control}
              name="type"
              label={t('console.ticketType')}
            />
          </>
        );
      }}
    </Editor>
  );
}
