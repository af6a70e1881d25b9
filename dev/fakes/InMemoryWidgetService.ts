import type { WidgetService } from "../../services/widgets/WidgetService";
import type { WidgetSnapshot } from "../../services/widgets/widgetSnapshot";

export class InMemoryWidgetService implements WidgetService {
  /** `null` stands for a missing file, which the widgets show as "Set up". */
  snapshot: WidgetSnapshot | null = null;

  async publish(snapshot: WidgetSnapshot | null): Promise<void> {
    this.snapshot = snapshot;
  }
}
