/*
 * Only the components in use, with those that they render: the whole sheet is three times the size.
 * Add a line for each new component, in the order of @mantine/core/styles.css.
 * The rules are in a cascade layer, so that ours win regardless of chunk order.
 */
@import '@mantine/core/styles/baseline.layer.css';
@import '@mantine/core/styles/default-css-variables.layer.css';
@import '@mantine/core/styles/global.layer.css';
@import '@mantine/core/styles/ScrollArea.layer.css';
@import '@mantine/core/styles/UnstyledButton.layer.css';
@import '@mantine/core/styles/VisuallyHidden.layer.css';
@import '@mantine/core/styles/Paper.layer.css';
@import '@mantine/core/styles/Overlay.layer.css';
@import '@mantine/core/styles/Popover.layer.css';
@import '@mantine/core/styles/Loader.layer.css';
@import '@mantine/core/styles/ActionIcon.layer.css';
@import '@mantine/core/styles/CloseButton.layer.css';
@import '@mantine/core/styles/Group.layer.css';
@import '@mantine/core/styles/ModalBase.layer.css';
@import '@mantine/core/styles/Input.layer.css';
@import '@mantine/core/styles/Text.layer.css';
@import '@mantine/core/styles/Anchor.layer.css';
@import '@mantine/core/styles/Combobox.layer.css';
@import '@mantine/core/styles/InlineInput.layer.css';
@import '@mantine/core/styles/Button.layer.css';
@import '@mantine/core/styles/Center.layer.css';
@import '@mantine/core/styles/Checkbox.layer.css';
@import '@mantine/core/styles/ColorSwatch.layer.css';
@import '@mantine/core/styles/DataList.layer.css';
@import '@mantine/core/styles/Divider.layer.css';
@import '@mantine/core/styles/Drawer.layer.css';
@import '@mantine/core/styles/Image.layer.css';
@import '@mantine/core/styles/Kbd.layer.css';
@import '@mantine/core/styles/Modal.layer.css';
@import '@mantine/core/styles/Notification.layer.css';
@import '@mantine/core/styles/PasswordInput.layer.css';
@import '@mantine/core/styles/Progress.layer.css';
@import '@mantine/core/styles/Tooltip.layer.css';
@import '@mantine/core/styles/SimpleGrid.layer.css';
@import '@mantine/core/styles/Skeleton.layer.css';
@import '@mantine/core/styles/Stack.layer.css';
@import '@mantine/core/styles/Switch.layer.css';
@import '@mantine/core/styles/Title.layer.css';
@import '@mantine/notifications/styles.layer.css';
