import { EventEmitter } from 'node:events';

/** A native view. React clones one to change it, and only its `tag` stays. */
export interface NativeView {
  tag: number;
  name: string;
  /** Styles are flattened into these. */
  props: {
    accessibilityLabel?: string;
    accessibilityState?: { checked?: boolean; selected?: boolean };
    accessible?: boolean;
    position?: string;
    text?: string;
    width?: number;
  };
  children: NativeView[];
  fiber: object;
}

export type ViewMatcher = (view: NativeView) => boolean;

const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;

/** The views that React has committed. It does no layout. */
export class ViewTree extends EventEmitter<{
  create: [NativeView];
  commit: [];
}> {
  private roots: NativeView[] = [];
  private eventPriority = DEFAULT_PRIORITY;
  private handleEvent?: (fiber: object, name: string, payload: object) => void;

  /** The methods of Fabric's `nativeFabricUIManager` that React calls. */
  readonly uiManager = {
    unstable_DefaultEventPriority: DEFAULT_PRIORITY,
    unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
    unstable_getCurrentEventPriority: (): number => this.eventPriority,
    registerEventHandler: (handler: ViewTree['handleEvent']): void => {
      this.handleEvent = handler;
    },
    createNode: (
      tag: number,
      name: string,
      _rootTag: number,
      props: object | null,
      fiber: object,
    ): NativeView => {
      const view = { tag, name, props: props ?? {}, children: [], fiber };
      this.emit('create', view);
      return view;
    },
    cloneNodeWithNewProps: (view: NativeView, props: object): NativeView =>
      cloneView(view, view.children, props),
    cloneNodeWithNewChildren: (view: NativeView): NativeView =>
      cloneView(view, []),
    cloneNodeWithNewChildrenAndProps: (
      view: NativeView,
      props: object,
    ): NativeView => cloneView(view, [], props),
    appendChild: (parent: NativeView, child: NativeView): number =>
      parent.children.push(child),
    createChildSet: (): NativeView[] => [],
    appendChildToSet: (views: NativeView[], view: NativeView): number =>
      views.push(view),
    completeRoot: (_rootTag: number, roots: NativeView[]): void => {
      this.roots = roots;
      this.emit('commit');
    },
  };

  /** In document order, so the views of the top screen come last. */
  listViews(matches: ViewMatcher): NativeView[] {
    const found: NativeView[] = [];
    function visitView(view: NativeView): void {
      if (matches(view)) {
        found.push(view);
      }
      view.children.forEach(visitView);
    }
    this.roots.forEach(visitView);
    return found;
  }

  sendEvent(view: NativeView, name: string, payload: object = {}): void {
    this.eventPriority = DISCRETE_PRIORITY;
    this.handleEvent?.(view.fiber, name, { target: view.tag, ...payload });
    this.eventPriority = DEFAULT_PRIORITY;
  }
}

function cloneView(
  view: NativeView,
  children: NativeView[],
  changedProps?: object,
): NativeView {
  const props = changedProps ? { ...view.props, ...changedProps } : view.props;
  return { ...view, children, props };
}
