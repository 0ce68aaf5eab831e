import { useTranslation } from 'react-i18next';
import { LIMITS } from '@congress/core/limits';
import {
  ATTACHMENT_KINDS,
  type Attachment,
} from '@congress/core/programme/model';
import { RemoveIcon } from '../../../assets/icons';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { api } from '../../../shared/redux/appStore';
import { pickDocument } from '../../../shared/services/documents';
import { Action } from './Action';
import { useConsole } from './useConsole';

export function Attachments({
  owner,
}: {
  owner: { id: string; attachments: Attachment[] };
}) {
  const { t } = useTranslation();
  const { item } = useConsole();
  async function attach(kind: Attachment['kind']) {
    const file = await pickDocument('attachment');
    if (file) {
      const name = [...file.name].slice(0, LIMITS.nameLength).join('');
      await api.upload(
        'addAttachment',
        { ...item(owner.id), query: { kind, name } },
        file.source,
      );
    }
  }
  return (
    <Card>
      <Heading>{t('console.attachments')}</Heading>
      {owner.attachments.map(({ id, name }) => (
        <Action
          key={id}
          kind="plain"
          icon={RemoveIcon}
          label={t('console.remove', { name })}
          question={t('console.deleteQuestion')}
          run={() => api.call('deleteAttachment', item(id))}
        />
      ))}
      <ButtonRow>
        {ATTACHMENT_KINDS.map(kind => (
          <Action
            key={kind}
            label={t(`console.attach.${kind}`)}
            run={() => attach(kind)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
