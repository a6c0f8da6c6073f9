import { mayGiveRole, mayGrant, PERMISSION_PRESETS, permissionsOpenTo, rolesOpenTo, switchPermission } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Caption, ChoiceChips, ChoiceField, Field, Stack, SwitchRow, useFormField } from '../../components';
import { useSession } from '../../hooks/useSession';
import { optionsFor } from '../../locales/words';
import { permissionName, permissionSentence } from './permissionWords';

const isSameSet = (one, other) => one.length === other.length && one.every((item) => other.includes(item));

/** Only what the admin may grant is offered, with what the account already `held`, so that it can be taken away. */
function PermissionsField({ role, orgType, held }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { value, setValue } = useFormField('permissions');
  const open = permissionsOpenTo(role, orgType);
  const offered = open.filter((permission) => mayGrant(user, permission) || held.includes(permission));
  if (offered.length === 0) return null;

  const presets = Object.entries(PERMISSION_PRESETS[role])
    .map(([name, wanted]) => ({ value: name, label: t(`presets.${name}`), permissions: open.filter((permission) => wanted.includes(permission)) }))
    .filter(({ permissions }) => permissions.every((permission) => offered.includes(permission)));

  return (
    <Field name="permissions" label={t('permissions')} hint={offered.length < open.length && t('onlyWhatYouHold')}>
      <Caption>{t('presets.help')}</Caption>
      <ChoiceChips
        label={t('presets.label')}
        options={presets}
        value={presets.find(({ permissions }) => isSameSet(permissions, value))?.value}
        onChange={(name) => setValue(presets.find((preset) => preset.value === name).permissions)}
      />
      <Stack gap={4}>
        {offered.map((permission) => (
          <SwitchRow
            key={permission}
            label={permissionName(permission)}
            description={permissionSentence(permission)}
            value={value.includes(permission)}
            onChange={(on) => setValue(switchPermission(role, value, permission, on))}
          />
        ))}
      </Stack>
    </Field>
  );
}

/** The role and permissions of a new account, or of `account`. `children` go between the two. */
export function AccessFields({ orgType, account, children }) {
  const { t } = useTranslation('accounts');
  const { user } = useSession();
  const { value: role } = useFormField('role');
  const permissions = useFormField('permissions');
  const heldAs = (chosen) => (chosen === account?.role ? account.permissions : []);
  const roles = rolesOpenTo(orgType).filter((one) => one === account?.role || mayGiveRole(user, one));
  return (
    <>
      <ChoiceField
        name="role"
        label={t('role')}
        hint={t(`roleHelp.${role}`)}
        options={optionsFor('role', roles)}
        onChange={(next) => next !== role && permissions.setValue(heldAs(next))}
      />
      {children}
      <PermissionsField role={role} orgType={orgType} held={heldAs(role)} />
    </>
  );
}
