type Props = { className?: string };

export function RotorDisc({ className }: Props) {
  return (
    <svg aria-hidden className={className} viewBox="-100 -100 200 200">
      <g fill="none" stroke="currentColor" strokeLinecap="round" transform="rotate(20)">
        <circle r="98" strokeWidth="1.5" />
        <circle r="68" strokeWidth="2" strokeDasharray="0 8" />
        <circle r="11" strokeWidth="5" />
        <path d="M25 0H89M-25 0H-89M0 25V89M0 -25V-89" strokeWidth="11" />
      </g>
    </svg>
  );
}
