package content

import (
	"fmt"
	"slices"

	"vidhivat/server/internal/api"
)

// variant lists the keys, besides `type`, that a mapping has for one value of `type`.
type variant struct {
	requiredKeys []string
	optionalKeys []string
}

var dateRuleVariants = map[api.DateRuleType]variant{
	api.DateRuleTypeTithi: {
		requiredKeys: []string{"amantaMonth", "tithi", "window", "tieBreak"},
		optionalKeys: []string{"exception", "offsetDays"},
	},
	api.DateRuleTypeSolar: {requiredKeys: []string{"solarLongitude"}, optionalKeys: []string{"offsetDays"}},
}

var dateExceptionVariants = map[api.DateExceptionType]variant{
	api.DateExceptionTypeEndsSoonAfterSunrise: {requiredKeys: []string{"muhurtaCount"}},
	api.DateExceptionTypeLastsPastNextSunset:  {requiredKeys: []string{"minuteCount"}},
	api.DateExceptionTypeNakshatraOnNextDay: {
		requiredKeys: []string{"nakshatra"},
		optionalKeys: []string{"muhurtaCount", "requiresLateStart"},
	},
	api.DateExceptionTypeLateBhadra:      {},
	api.DateExceptionTypeSkippedDwadashi: {},
}

func readDateRule(v value) api.DateRule {
	fields := v.readMapping("type", "amantaMonth", "tithi", "window", "tieBreak", "exception", "solarLongitude", "offsetDays")
	return api.DateRule{
		Type:           readVariantType(fields, dateRuleVariants),
		AmantaMonth:    fields.get("amantaMonth").readOptionalInteger(1, 12),
		Tithi:          fields.get("tithi").readOptionalInteger(1, 30),
		Window:         readOptional(fields.get("window"), readEnum[api.DayWindow]),
		TieBreak:       readOptional(fields.get("tieBreak"), readEnum[api.TieBreak]),
		Exception:      readOptional(fields.get("exception"), readDateException),
		SolarLongitude: fields.get("solarLongitude").readOptionalInteger(0, 359),
		OffsetDays:     fields.get("offsetDays").readOptionalInteger(-30, 30),
	}
}

func readDateException(v value) api.DateException {
	fields := v.readMapping("type", "muhurtaCount", "minuteCount", "nakshatra", "requiresLateStart")
	return api.DateException{
		Type:              readVariantType(fields, dateExceptionVariants),
		MuhurtaCount:      fields.get("muhurtaCount").readOptionalInteger(1, 15),
		MinuteCount:       fields.get("minuteCount").readOptionalInteger(0, 24*60),
		Nakshatra:         fields.get("nakshatra").readOptionalInteger(1, 27),
		RequiresLateStart: readOptional(fields.get("requiresLateStart"), value.readBoolean),
	}
}

// readVariantType reads the `type` key and checks the other keys against its variant.
func readVariantType[T enum](fields mapping, variants map[T]variant) T {
	variantType := readEnum[T](fields.get("type"))
	keys, found := variants[variantType]
	if !found {
		return variantType
	}
	for _, key := range keys.requiredKeys {
		fields.get(key).requirePresent()
	}
	for key, field := range fields.fields {
		if key != "type" && !slices.Contains(keys.requiredKeys, key) && !slices.Contains(keys.optionalKeys, key) {
			field.requireAbsent(fmt.Sprintf("with the type %q", variantType))
		}
	}
	return variantType
}
