import { View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { sizes } from "@/styles/metrics";

import { layout } from "./layout";

export function CookedTonight({ title }: { title: string }) {
  return (
    <Card>
      <Row>
        <CurrentPip size={sizes.avatar} mood="delighted" />
        <View style={layout.fill}>
          <Heading variant="figure">Dinner is done</Heading>
          <AppText color="textSecondary">{title}</AppText>
        </View>
      </Row>
    </Card>
  );
}
