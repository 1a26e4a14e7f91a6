import Button from '../Button';

export default function AppleButton(props) {
  return <Button variant="ink" icon="logo-apple" {...props} />;
}
