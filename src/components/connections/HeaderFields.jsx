import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Row,
  RowGroup,
  Section,
  Sheet,
  SwitchRow,
  useSheet,
} from '@/src/components/kit';
import { apiBaseUrl } from '@/src/domain/address';
import { usesToken } from '@/src/domain/connection';
import { headersOf, keepsHeaders } from '@/src/domain/connectionForm';
import { MOST_HEADERS } from '@/src/domain/extraHeaders';
import HeaderForm from './HeaderForm';

/** The headers that get a connection past a gateway's login. A value is never shown again. */
export default function HeaderFields({ form: { values, source, change } }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const headers = headersOf(values);
  const without = (name) =>
    values.headers.filter((each) => each.name.toLowerCase() !== name.toLowerCase());
  const mayCarryOver =
    values.headers.some(({ value }) => !value) && apiBaseUrl(source) !== apiBaseUrl(values);

  function add(header) {
    change({ headers: [...without(header.name), header] });
    sheet.props.onClose();
  }

  return (
    <Section title={t('gateway.title')}>
      <RowGroup>
        {headers.map(({ name, value }) => (
          <Row
            key={name}
            icon={Key01Icon}
            title={name}
            subtitle={t(value ? 'gateway.notSavedYet' : 'gateway.saved')}
            trailing={
              <IconButton
                icon={Delete02Icon}
                tone="danger"
                label={t('gateway.remove', { name })}
                onPress={() => change({ headers: without(name) })}
              />
            }
          />
        ))}
        {mayCarryOver && (
          <SwitchRow
            label={t('gateway.carryOver')}
            subtitle={t('connections.hints.carrySecret')}
            value={keepsHeaders(values)}
            onChange={(allowed) =>
              change({ headersAddress: apiBaseUrl(allowed ? values : source) })
            }
          />
        )}
        {values.headers.length < MOST_HEADERS && (
          <Row
            icon={Add01Icon}
            title={t('gateway.add')}
            aria-label={t('gateway.add')}
            subtitle={headers.length === 0 && t('gateway.purpose')}
            lines={0}
            onPress={() => sheet.show()}
          />
        )}
      </RowGroup>
      <Sheet icon={Key01Icon} title={t('gateway.add')} {...sheet.props}>
        <HeaderForm
          others={headers}
          withToken={usesToken(values)}
          onAdd={add}
          onCancel={sheet.props.onClose}
        />
      </Sheet>
    </Section>
  );
}
