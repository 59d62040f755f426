const OptionGroup = ({ label, valuesByLabel, value, onChange }) => (
  <div className="row" role="group" aria-label={label}>
    <h3 className="fill">{label}</h3>
    {Object.entries(valuesByLabel).map(([optionLabel, optionValue]) => (
      <button
        key={optionLabel}
        aria-pressed={optionValue === value}
        onClick={() => onChange(optionValue)}
      >
        {optionLabel}
      </button>
    ))}
  </div>
);

export default OptionGroup;
