// Removes the `Intl` APIs that Node has and Hermes lacks, so that a use of one fails in the tests.
delete Intl.DisplayNames;
delete Intl.DurationFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRangeToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRangeToParts;
delete Intl.NumberFormat.prototype.formatToParts;
