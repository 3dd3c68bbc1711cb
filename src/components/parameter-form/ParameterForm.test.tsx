import { fireEvent, render, screen } from '@testing-library/react-native';

import type { CommandArgument } from '@/powershell/CommandArgument';
import { parseParamBlock } from '@/powershell/parseParamBlock';

import { Button } from '../ui/Button';
import type { ArgumentTarget } from './parameterFields';
import { ParameterForm } from './ParameterForm';
import { useParameterForm } from './useParameterForm';

const TWO_SETS = `[Parameter(ParameterSetName = 'ByName')] $Name, [Parameter(ParameterSetName = 'ById')] [int] $Id`;

/** Returns a function that submits the form and returns its result. */
function renderForm(
  parameters: string,
  options: { initialArguments?: Record<string, CommandArgument>; target?: ArgumentTarget } = {},
) {
  const metadata = parseParamBlock(`param(${parameters})`);
  if (!metadata) throw new Error(`parameters is not a valid param() block: ${parameters}`);
  const onSubmit = jest.fn<void, [Record<string, CommandArgument> | null]>();
  const TestForm = () => {
    const form = useParameterForm(metadata, options.initialArguments, options.target);
    return (
      <>
        <ParameterForm form={form} />
        <Button label="Submit" onPress={() => onSubmit(form.submit())} />
      </>
    );
  };
  render(<TestForm />);
  return () => {
    fireEvent.press(screen.getByText('Submit'));
    return onSubmit.mock.lastCall?.[0];
  };
}

const toggleCheckbox = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));
const selectOption = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const enterText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('ParameterForm', () => {
  it('lists mandatory parameters first', () => {
    renderForm('$Optional, [Parameter(Mandatory)] $Needed');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('-Needed, required');
  });

  it('omits an unchecked parameter, so that its default applies', () => {
    const submitForm = renderForm('[int] $Days = 7');

    expect(screen.getByText('Default: 7')).toBeVisible();
    expect(submitForm()).toEqual({});
  });

  it('refuses an empty mandatory parameter', () => {
    const submitForm = renderForm('[Parameter(Mandatory)] $Name');

    expect(submitForm()).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value.');
  });

  it('passes a checked switch as true', () => {
    const submitForm = renderForm('[switch] $Force');
    toggleCheckbox('-Force');

    expect(submitForm()).toEqual({ Force: { kind: 'boolean', value: true } });
  });

  it.each<[string, string, CommandArgument]>([
    ['string', '', { kind: 'string', value: '' }],
    ['string', '007', { kind: 'string', value: '007' }],
    ['int', ' -12 ', { kind: 'number', value: -12 }],
    ['long', '2GB', { kind: 'number', value: 2_147_483_648 }],
    ['long', '9007199254740993', { kind: 'string', value: '9007199254740993' }],
    ['double', '2.5', { kind: 'number', value: 2.5 }],
    ['securestring', 'abc', { kind: 'secureString', value: 'abc' }],
    ['scriptblock', '$_.Name', { kind: 'expression', value: '{ $_.Name }' }],
    ['hashtable', 'a = 1', { kind: 'expression', value: '@{ a = 1 }' }],
  ])('converts the [%s] text %j', (typeName, text, expected) => {
    const submitForm = renderForm(`[${typeName}] $Item`);
    toggleCheckbox('-Item');
    enterText('Item value', text);

    expect(submitForm()).toEqual({ Item: expected });
  });

  it('refuses a fraction for a whole number', () => {
    const submitForm = renderForm('[Parameter(Mandatory)] [int] $Count');
    enterText('Count value', '1.5');

    expect(submitForm()).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
  });

  it('keeps a comma inside a list item', () => {
    const submitForm = renderForm('[Parameter(Mandatory)] [string[]] $Base');
    enterText('Base value', 'OU=a,DC=corp');
    fireEvent.press(screen.getByLabelText('Add a value to Base'));
    enterText('Base value 2', 'OU=b');

    expect(submitForm()).toEqual({ Base: { kind: 'list', value: ['OU=a,DC=corp', 'OU=b'] } });
  });

  it('offers ValidateSet values as choices', () => {
    const submitForm = renderForm("[ValidateSet('Low', 'High')] $Level");
    toggleCheckbox('-Level');
    selectOption('High');

    expect(submitForm()).toEqual({ Level: { kind: 'string', value: 'High' } });
  });

  it('allows several choices for a list', () => {
    const submitForm = renderForm("[Parameter(Mandatory)] [ValidateSet('Low', 'High')] [string[]] $Level");
    toggleCheckbox('Low');
    toggleCheckbox('High');

    expect(submitForm()).toEqual({ Level: { kind: 'list', value: ['Low', 'High'] } });
  });

  it('takes an expression on request', () => {
    const submitForm = renderForm('[Parameter(Mandatory)] [datetime] $After');
    fireEvent.press(screen.getByLabelText('Use an expression for After'));
    enterText('After expression', 'Get-Date');

    expect(submitForm()).toEqual({ After: { kind: 'expression', value: 'Get-Date' } });
  });

  it('masks a secure string', () => {
    renderForm('[Parameter(Mandatory)] [securestring] $Key');

    expect(screen.getByLabelText('Key value')).toHaveProp('secureTextEntry', true);
  });

  it('keeps a secure string out of a command line', () => {
    const submitForm = renderForm('[Parameter(Mandatory)] [securestring] $Key', { target: 'commandLine' });

    expect(submitForm()).toEqual({ Key: { kind: 'expression', value: 'Read-Host Key -AsSecureString' } });
  });

  it('never submits parameters of two sets', () => {
    const submitForm = renderForm(TWO_SETS);
    toggleCheckbox('-Name');
    selectOption('By Id');
    toggleCheckbox('-Id');
    enterText('Id value', '4');

    expect(submitForm()).toEqual({ Id: { kind: 'number', value: 4 } });
  });

  it('opens on the set of the initial arguments', () => {
    const initialArguments = { Id: { kind: 'number', value: 4 } } as const;

    expect(renderForm(TWO_SETS, { initialArguments })()).toEqual(initialArguments);
  });
});
