import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactElement, type ReactNode } from 'react';

interface CardProps {
  title: string;
  icon: LucideIcon;
  status?: string;
  children: ReactNode;
}

export function Card({ title, icon: Icon, status, children }: CardProps): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <Icon size={16} />
        <h2>{title}</h2>
        <span className="status">{status}</span>
      </header>
      {children}
    </section>
  );
}

interface ActionProps {
  label: string;
  onClick: () => unknown;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function Action({ label, onClick, isPrimary, isDisabled }: ActionProps): ReactElement {
  return (
    <button
      className={isPrimary ? 'action primary' : 'action'}
      disabled={isDisabled}
      onClick={onClick}
    >
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export type Choices<Value> = readonly (readonly [value: Value, label: string])[];

interface ChoiceProps<Value> {
  label: string;
  value: Value;
  choices: Choices<Value>;
  onChange: (value: Value) => unknown;
}

export function Choice<Value>({
  label,
  value,
  choices,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const name = useId();
  return (
    <div className="field" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {choices.map(([choice, choiceLabel]) => (
          <label key={choiceLabel}>
            <input
              type="radio"
              name={name}
              checked={choice === value}
              onChange={() => onChange(choice)}
            />
            {choiceLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
