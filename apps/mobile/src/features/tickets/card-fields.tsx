import { CARD_EXPIRED, cardHasExpired, inFours, PaymentCard, splitExpiry } from "@city-events/core";
import { View } from "react-native";
import { Field } from "@/components/field";
import { now } from "@/lib/clock";

export const BLANK_CARD = { number: "", expiry: "", cvc: "" };
export type TypedCard = typeof BLANK_CARD;
export type CardErrors = Partial<TypedCard>;

export function readCard({ expiry, ...typed }: TypedCard): {
  card?: PaymentCard;
  errors: CardErrors;
} {
  const { data: card, error } = PaymentCard.safeParse({ ...typed, ...splitExpiry(expiry) });
  if (card)
    return cardHasExpired(card, now())
      ? { errors: { expiry: CARD_EXPIRED } }
      : { card, errors: {} };
  const fieldOf = (name = "") => (name.startsWith("exp_") ? "expiry" : name);
  return {
    errors: Object.fromEntries(
      error.issues.map(({ path, message }) => [fieldOf(path.join()), message]),
    ),
  };
}

const digitsOf = (text: string) => text.replace(/\D/g, "");

interface CardFieldsProps {
  typed: TypedCard;
  errors: CardErrors;
  hint?: string;
  onChange: (typed: TypedCard) => void;
}

export function CardFields({ typed, errors, hint, onChange }: CardFieldsProps) {
  const bind = (name: keyof TypedCard, tidy: (text: string) => string) => ({
    value: typed[name],
    error: errors[name],
    inputMode: "numeric" as const,
    autoCorrect: false,
    onChangeText: (text: string) => onChange({ ...typed, [name]: tidy(text) }),
  });
  return (
    <View className="gap-4">
      <Field
        label="Card number"
        hint={hint}
        autoComplete="cc-number"
        {...bind("number", (text) => inFours(digitsOf(text).slice(0, 19)))}
      />
      <View className="flex-row gap-3">
        <Field
          label="Expiry"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          className="flex-1"
          // A number pad has no slash.
          {...bind("expiry", (text) => text.replace(/^(0[1-9]|1[0-2]|[2-9])(?=\d)/, "$1/"))}
        />
        <Field
          label="CVC"
          autoComplete="cc-csc"
          className="flex-1"
          {...bind("cvc", (text) => digitsOf(text).slice(0, 4))}
        />
      </View>
    </View>
  );
}
