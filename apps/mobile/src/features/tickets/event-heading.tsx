import { formatStartAndEnd, type EventCard } from "@city-events/core";
import { View } from "react-native";
import { Text } from "@/components/text";
import { now } from "@/lib/clock";

export function EventHeading({ event }: { event: EventCard }) {
  return (
    <View className="gap-0.5">
      <Text kind="title">{event.title}</Text>
      <Text tone="muted">{formatStartAndEnd(event, now())}</Text>
      <Text tone="muted">{event.venue.name}</Text>
    </View>
  );
}
