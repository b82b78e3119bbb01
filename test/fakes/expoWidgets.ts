class Widget {
  entries: { timestamp: number; props: object }[] = [];

  constructor(
    _name: string,
    public layout: string,
  ) {
    FakeExpoWidgets.widget = this;
  }

  updateTimeline(entries: Widget['entries']) {
    this.entries = entries;
  }
}

class LiveActivity {
  constructor(
    public props: string,
    public url?: string,
    public staleDateMs?: number,
  ) {}

  async update(props: string, staleDateMs?: number) {
    Object.assign(this, { props, staleDateMs });
  }

  async end() {
    FakeExpoWidgets.activities = FakeExpoWidgets.activities.filter((other) => other !== this);
  }
}

class LiveActivityFactory {
  constructor(_name: string, layout: string) {
    FakeExpoWidgets.activityLayout = layout;
  }

  start(props: string, url?: string, staleDateMs?: number) {
    const activity = new LiveActivity(props, url, staleDateMs);
    FakeExpoWidgets.activities.push(activity);
    return activity;
  }

  getInstances() {
    return FakeExpoWidgets.activities;
  }
}

/** The native module of expo-widgets, and the state that iOS keeps for it. */
export const FakeExpoWidgets = {
  Widget,
  LiveActivityFactory,
  widget: null as Widget | null,
  activityLayout: '',
  activities: [] as LiveActivity[],
  reset() {
    Object.assign(this, { widget: null, activityLayout: '', activities: [] });
  },
};
