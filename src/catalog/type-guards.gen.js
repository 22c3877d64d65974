"use strict";
export const isDeity = validate22;
const schema7 = {"type":"object","required":["id","name","emblemId","aliases"],"properties":{"id":{"type":"string"},"name":{"$ref":"#/components/schemas/LocalizedText"},"emblemId":{"$ref":"#/components/schemas/EmblemId"},"aliases":{"type":"array","items":{"type":"string"}}}};
const schema8 = {"type":"object","required":["hi","en"],"properties":{"hi":{"type":"string"},"en":{"type":"string"}}};

function validate23(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.hi === undefined) && (missing0 = "hi")) || ((data.en === undefined) && (missing0 = "en"))){
validate23.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.hi !== undefined){
const _errs1 = errors;
if(typeof data.hi !== "string"){
validate23.errors = [{instancePath:instancePath+"/hi",schemaPath:"#/properties/hi/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.en !== undefined){
const _errs3 = errors;
if(typeof data.en !== "string"){
validate23.errors = [{instancePath:instancePath+"/en",schemaPath:"#/properties/en/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate23.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate23.errors = vErrors;
return errors === 0;
}

const schema9 = {"type":"string","enum":["chandra","durga","ganesha","guru","hanuman","krishna","lakshmi","navagraha","om","rama","saraswati","shani","shiva","surya","tulsi","vishnu"]};

function validate25(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate25.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((((((((((data === "chandra") || (data === "durga")) || (data === "ganesha")) || (data === "guru")) || (data === "hanuman")) || (data === "krishna")) || (data === "lakshmi")) || (data === "navagraha")) || (data === "om")) || (data === "rama")) || (data === "saraswati")) || (data === "shani")) || (data === "shiva")) || (data === "surya")) || (data === "tulsi")) || (data === "vishnu"))){
validate25.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema9.enum}}];
return false;
}
validate25.errors = vErrors;
return errors === 0;
}


function validate22(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.id === undefined) && (missing0 = "id")) || ((data.name === undefined) && (missing0 = "name"))) || ((data.emblemId === undefined) && (missing0 = "emblemId"))) || ((data.aliases === undefined) && (missing0 = "aliases"))){
validate22.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate22.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs3 = errors;
if(!(validate23(data.name, {instancePath:instancePath+"/name",parentData:data,parentDataProperty:"name",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.emblemId !== undefined){
const _errs4 = errors;
if(!(validate25(data.emblemId, {instancePath:instancePath+"/emblemId",parentData:data,parentDataProperty:"emblemId",rootData}))){
vErrors = vErrors === null ? validate25.errors : vErrors.concat(validate25.errors);
errors = vErrors.length;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs5 = errors;
if(errors === _errs5){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs7 = errors;
if(typeof data3[i0] !== "string"){
validate22.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs7 === errors;
if(!valid1){
break;
}
}
}
else {
validate22.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
else {
validate22.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate22.errors = vErrors;
return errors === 0;
}

export const isEmblemId = validate27;

function validate27(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate27.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((((((((((data === "chandra") || (data === "durga")) || (data === "ganesha")) || (data === "guru")) || (data === "hanuman")) || (data === "krishna")) || (data === "lakshmi")) || (data === "navagraha")) || (data === "om")) || (data === "rama")) || (data === "saraswati")) || (data === "shani")) || (data === "shiva")) || (data === "surya")) || (data === "tulsi")) || (data === "vishnu"))){
validate27.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema9.enum}}];
return false;
}
validate27.errors = vErrors;
return errors === 0;
}

export const isFestival = validate28;
const schema11 = {"type":"object","required":["id","version","name","aliases","provenance","deity","isMajor","publishedDates","dateRule","significance","prepGuide","preparationChecklist"],"properties":{"id":{"type":"string"},"version":{"type":"integer","format":"int64"},"name":{"$ref":"#/components/schemas/LocalizedText"},"aliases":{"type":"array","items":{"type":"string"}},"provenance":{"$ref":"#/components/schemas/Provenance"},"deity":{"type":"string"},"illustrationId":{"$ref":"#/components/schemas/IllustrationId"},"isMajor":{"type":"boolean"},"publishedDates":{"description":"Dates published for India, as YYYY-MM-DD, ascending. Some years are absent.","type":"array","items":{"type":"string"}},"dateRule":{"$ref":"#/components/schemas/DateRule"},"poojaWindow":{"$ref":"#/components/schemas/DayWindow"},"poojaId":{"type":"string"},"significance":{"$ref":"#/components/schemas/LocalizedText"},"prepGuide":{"$ref":"#/components/schemas/LocalizedText"},"preparationChecklist":{"type":"array","items":{"$ref":"#/components/schemas/ChecklistItem"}},"audioFiles":{"type":"array","items":{"$ref":"#/components/schemas/AudioFile"}}}};
const schema12 = {"type":"object","required":["editions","isAiWritten"],"properties":{"editions":{"type":"array","items":{"$ref":"#/components/schemas/NamedReference"}},"match":{"$ref":"#/components/schemas/EditionMatch"},"note":{"$ref":"#/components/schemas/LocalizedText"},"isAiWritten":{"type":"boolean","description":"Applies to meanings and instructions."},"reviewer":{"type":"string","description":"Absent until a person has reviewed the item."}}};
const schema13 = {"type":"object","required":["id","name"],"properties":{"id":{"type":"string"},"name":{"$ref":"#/components/schemas/LocalizedText"}}};

function validate31(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.id === undefined) && (missing0 = "id")) || ((data.name === undefined) && (missing0 = "name"))){
validate31.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate31.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs3 = errors;
if(!(validate23(data.name, {instancePath:instancePath+"/name",parentData:data,parentDataProperty:"name",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate31.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate31.errors = vErrors;
return errors === 0;
}

const schema14 = {"description":"How much of the original was found in the editions.","type":"string","enum":["all","some","none"]};

function validate34(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate34.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((data === "all") || (data === "some")) || (data === "none"))){
validate34.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema14.enum}}];
return false;
}
validate34.errors = vErrors;
return errors === 0;
}


function validate30(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.editions === undefined) && (missing0 = "editions")) || ((data.isAiWritten === undefined) && (missing0 = "isAiWritten"))){
validate30.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.editions !== undefined){
let data0 = data.editions;
const _errs1 = errors;
if(errors === _errs1){
if(Array.isArray(data0)){
var valid1 = true;
const len0 = data0.length;
for(let i0=0; i0<len0; i0++){
const _errs3 = errors;
if(!(validate31(data0[i0], {instancePath:instancePath+"/editions/" + i0,parentData:data0,parentDataProperty:i0,rootData}))){
vErrors = vErrors === null ? validate31.errors : vErrors.concat(validate31.errors);
errors = vErrors.length;
}
var valid1 = _errs3 === errors;
if(!valid1){
break;
}
}
}
else {
validate30.errors = [{instancePath:instancePath+"/editions",schemaPath:"#/properties/editions/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.match !== undefined){
const _errs4 = errors;
if(!(validate34(data.match, {instancePath:instancePath+"/match",parentData:data,parentDataProperty:"match",rootData}))){
vErrors = vErrors === null ? validate34.errors : vErrors.concat(validate34.errors);
errors = vErrors.length;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.note !== undefined){
const _errs5 = errors;
if(!(validate23(data.note, {instancePath:instancePath+"/note",parentData:data,parentDataProperty:"note",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isAiWritten !== undefined){
const _errs6 = errors;
if(typeof data.isAiWritten !== "boolean"){
validate30.errors = [{instancePath:instancePath+"/isAiWritten",schemaPath:"#/properties/isAiWritten/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.reviewer !== undefined){
const _errs8 = errors;
if(typeof data.reviewer !== "string"){
validate30.errors = [{instancePath:instancePath+"/reviewer",schemaPath:"#/properties/reviewer/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate30.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate30.errors = vErrors;
return errors === 0;
}

const schema15 = {"type":"string","enum":["bell","diya","flowers","havan-kund","incense","kalash","kids","mala","namaste","prasad","scripture","thali","tilak","water"]};

function validate38(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate38.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((((((((data === "bell") || (data === "diya")) || (data === "flowers")) || (data === "havan-kund")) || (data === "incense")) || (data === "kalash")) || (data === "kids")) || (data === "mala")) || (data === "namaste")) || (data === "prasad")) || (data === "scripture")) || (data === "thali")) || (data === "tilak")) || (data === "water"))){
validate38.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema15.enum}}];
return false;
}
validate38.errors = vErrors;
return errors === 0;
}

const schema16 = {"description":"A `tithi` rule requires amantaMonth, tithi, window and tieBreak. A `solar` rule requires solarLongitude.","type":"object","required":["type"],"properties":{"type":{"$ref":"#/components/schemas/DateRuleType"},"amantaMonth":{"type":"integer","minimum":1,"maximum":12,"description":"1 is Chaitra."},"tithi":{"type":"integer","minimum":1,"maximum":30,"description":"16 to 30 are Krishna paksha."},"window":{"$ref":"#/components/schemas/DayWindow"},"tieBreak":{"$ref":"#/components/schemas/TieBreak"},"exception":{"$ref":"#/components/schemas/DateException"},"solarLongitude":{"type":"integer","minimum":0,"maximum":359,"description":"Sidereal degrees."},"offsetDays":{"type":"integer","description":"Added to the resulting date."}}};
const schema17 = {"type":"string","enum":["tithi","solar"]};

function validate41(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate41.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((data === "tithi") || (data === "solar"))){
validate41.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema17.enum}}];
return false;
}
validate41.errors = vErrors;
return errors === 0;
}

const schema18 = {"description":"A part of the day, as docs/panchang.md defines it.","type":"string","enum":["sunrise","purvahna","madhyahna","aparahna","sunset","pradosha","nishita","moonrise"]};

function validate43(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate43.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((data === "sunrise") || (data === "purvahna")) || (data === "madhyahna")) || (data === "aparahna")) || (data === "sunset")) || (data === "pradosha")) || (data === "nishita")) || (data === "moonrise"))){
validate43.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema18.enum}}];
return false;
}
validate43.errors = vErrors;
return errors === 0;
}

const schema19 = {"type":"string","enum":["first","second","larger"]};

function validate45(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate45.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((data === "first") || (data === "second")) || (data === "larger"))){
validate45.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema19.enum}}];
return false;
}
validate45.errors = vErrors;
return errors === 0;
}

const schema20 = {"type":"object","required":["type"],"properties":{"type":{"$ref":"#/components/schemas/DateExceptionType"},"muhurtaCount":{"type":"integer","description":"Required by `ends_soon_after_sunrise`; optional for `nakshatra_on_next_day`."},"minuteCount":{"type":"integer","description":"Required by `lasts_past_next_sunset`."},"nakshatra":{"type":"integer","minimum":1,"maximum":27,"description":"Required by `nakshatra_on_next_day`."},"requiresLateStart":{"type":"boolean","description":"For `nakshatra_on_next_day`, whether the tithi must begin after the first day's window has opened."}}};
const schema21 = {"type":"string","enum":["ends_soon_after_sunrise","lasts_past_next_sunset","nakshatra_on_next_day","late_bhadra","skipped_dwadashi"]};

function validate48(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate48.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((((data === "ends_soon_after_sunrise") || (data === "lasts_past_next_sunset")) || (data === "nakshatra_on_next_day")) || (data === "late_bhadra")) || (data === "skipped_dwadashi"))){
validate48.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema21.enum}}];
return false;
}
validate48.errors = vErrors;
return errors === 0;
}


function validate47(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((data.type === undefined) && (missing0 = "type")){
validate47.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.type !== undefined){
const _errs1 = errors;
if(!(validate48(data.type, {instancePath:instancePath+"/type",parentData:data,parentDataProperty:"type",rootData}))){
vErrors = vErrors === null ? validate48.errors : vErrors.concat(validate48.errors);
errors = vErrors.length;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.muhurtaCount !== undefined){
let data1 = data.muhurtaCount;
const _errs2 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate47.errors = [{instancePath:instancePath+"/muhurtaCount",schemaPath:"#/properties/muhurtaCount/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs2 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.minuteCount !== undefined){
let data2 = data.minuteCount;
const _errs4 = errors;
if(!(((typeof data2 == "number") && (!(data2 % 1) && !isNaN(data2))) && (isFinite(data2)))){
validate47.errors = [{instancePath:instancePath+"/minuteCount",schemaPath:"#/properties/minuteCount/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.nakshatra !== undefined){
let data3 = data.nakshatra;
const _errs6 = errors;
if(!(((typeof data3 == "number") && (!(data3 % 1) && !isNaN(data3))) && (isFinite(data3)))){
validate47.errors = [{instancePath:instancePath+"/nakshatra",schemaPath:"#/properties/nakshatra/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs6){
if((typeof data3 == "number") && (isFinite(data3))){
if(data3 > 27 || isNaN(data3)){
validate47.errors = [{instancePath:instancePath+"/nakshatra",schemaPath:"#/properties/nakshatra/maximum",keyword:"maximum",params:{comparison: "<=", limit: 27}}];
return false;
}
else {
if(data3 < 1 || isNaN(data3)){
validate47.errors = [{instancePath:instancePath+"/nakshatra",schemaPath:"#/properties/nakshatra/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.requiresLateStart !== undefined){
const _errs8 = errors;
if(typeof data.requiresLateStart !== "boolean"){
validate47.errors = [{instancePath:instancePath+"/requiresLateStart",schemaPath:"#/properties/requiresLateStart/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate47.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate47.errors = vErrors;
return errors === 0;
}


function validate40(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((data.type === undefined) && (missing0 = "type")){
validate40.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.type !== undefined){
const _errs1 = errors;
if(!(validate41(data.type, {instancePath:instancePath+"/type",parentData:data,parentDataProperty:"type",rootData}))){
vErrors = vErrors === null ? validate41.errors : vErrors.concat(validate41.errors);
errors = vErrors.length;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.amantaMonth !== undefined){
let data1 = data.amantaMonth;
const _errs2 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate40.errors = [{instancePath:instancePath+"/amantaMonth",schemaPath:"#/properties/amantaMonth/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs2){
if((typeof data1 == "number") && (isFinite(data1))){
if(data1 > 12 || isNaN(data1)){
validate40.errors = [{instancePath:instancePath+"/amantaMonth",schemaPath:"#/properties/amantaMonth/maximum",keyword:"maximum",params:{comparison: "<=", limit: 12}}];
return false;
}
else {
if(data1 < 1 || isNaN(data1)){
validate40.errors = [{instancePath:instancePath+"/amantaMonth",schemaPath:"#/properties/amantaMonth/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid0 = _errs2 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.tithi !== undefined){
let data2 = data.tithi;
const _errs4 = errors;
if(!(((typeof data2 == "number") && (!(data2 % 1) && !isNaN(data2))) && (isFinite(data2)))){
validate40.errors = [{instancePath:instancePath+"/tithi",schemaPath:"#/properties/tithi/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs4){
if((typeof data2 == "number") && (isFinite(data2))){
if(data2 > 30 || isNaN(data2)){
validate40.errors = [{instancePath:instancePath+"/tithi",schemaPath:"#/properties/tithi/maximum",keyword:"maximum",params:{comparison: "<=", limit: 30}}];
return false;
}
else {
if(data2 < 1 || isNaN(data2)){
validate40.errors = [{instancePath:instancePath+"/tithi",schemaPath:"#/properties/tithi/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.window !== undefined){
const _errs6 = errors;
if(!(validate43(data.window, {instancePath:instancePath+"/window",parentData:data,parentDataProperty:"window",rootData}))){
vErrors = vErrors === null ? validate43.errors : vErrors.concat(validate43.errors);
errors = vErrors.length;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.tieBreak !== undefined){
const _errs7 = errors;
if(!(validate45(data.tieBreak, {instancePath:instancePath+"/tieBreak",parentData:data,parentDataProperty:"tieBreak",rootData}))){
vErrors = vErrors === null ? validate45.errors : vErrors.concat(validate45.errors);
errors = vErrors.length;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.exception !== undefined){
const _errs8 = errors;
if(!(validate47(data.exception, {instancePath:instancePath+"/exception",parentData:data,parentDataProperty:"exception",rootData}))){
vErrors = vErrors === null ? validate47.errors : vErrors.concat(validate47.errors);
errors = vErrors.length;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.solarLongitude !== undefined){
let data6 = data.solarLongitude;
const _errs9 = errors;
if(!(((typeof data6 == "number") && (!(data6 % 1) && !isNaN(data6))) && (isFinite(data6)))){
validate40.errors = [{instancePath:instancePath+"/solarLongitude",schemaPath:"#/properties/solarLongitude/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs9){
if((typeof data6 == "number") && (isFinite(data6))){
if(data6 > 359 || isNaN(data6)){
validate40.errors = [{instancePath:instancePath+"/solarLongitude",schemaPath:"#/properties/solarLongitude/maximum",keyword:"maximum",params:{comparison: "<=", limit: 359}}];
return false;
}
else {
if(data6 < 0 || isNaN(data6)){
validate40.errors = [{instancePath:instancePath+"/solarLongitude",schemaPath:"#/properties/solarLongitude/minimum",keyword:"minimum",params:{comparison: ">=", limit: 0}}];
return false;
}
}
}
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.offsetDays !== undefined){
let data7 = data.offsetDays;
const _errs11 = errors;
if(!(((typeof data7 == "number") && (!(data7 % 1) && !isNaN(data7))) && (isFinite(data7)))){
validate40.errors = [{instancePath:instancePath+"/offsetDays",schemaPath:"#/properties/offsetDays/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
else {
validate40.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate40.errors = vErrors;
return errors === 0;
}

const schema22 = {"type":"object","required":["id","text"],"properties":{"id":{"type":"string"},"text":{"$ref":"#/components/schemas/LocalizedText"}}};

function validate55(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.id === undefined) && (missing0 = "id")) || ((data.text === undefined) && (missing0 = "text"))){
validate55.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate55.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.text !== undefined){
const _errs3 = errors;
if(!(validate23(data.text, {instancePath:instancePath+"/text",parentData:data,parentDataProperty:"text",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate55.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate55.errors = vErrors;
return errors === 0;
}

const schema23 = {"type":"object","required":["path","bytes","md5","durationMs","audioSource"],"properties":{"path":{"type":"string","description":"`/audio/{name}`, with no host."},"bytes":{"type":"integer","format":"int64"},"md5":{"type":"string"},"durationMs":{"type":"integer"},"audioSource":{"$ref":"#/components/schemas/AudioSource"}}};
const schema24 = {"type":"string","enum":["recording","external_tts","espeak"]};

function validate59(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate59.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((data === "recording") || (data === "external_tts")) || (data === "espeak"))){
validate59.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema24.enum}}];
return false;
}
validate59.errors = vErrors;
return errors === 0;
}


function validate58(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((data.path === undefined) && (missing0 = "path")) || ((data.bytes === undefined) && (missing0 = "bytes"))) || ((data.md5 === undefined) && (missing0 = "md5"))) || ((data.durationMs === undefined) && (missing0 = "durationMs"))) || ((data.audioSource === undefined) && (missing0 = "audioSource"))){
validate58.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.path !== undefined){
const _errs1 = errors;
if(typeof data.path !== "string"){
validate58.errors = [{instancePath:instancePath+"/path",schemaPath:"#/properties/path/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.bytes !== undefined){
let data1 = data.bytes;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate58.errors = [{instancePath:instancePath+"/bytes",schemaPath:"#/properties/bytes/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.md5 !== undefined){
const _errs5 = errors;
if(typeof data.md5 !== "string"){
validate58.errors = [{instancePath:instancePath+"/md5",schemaPath:"#/properties/md5/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.durationMs !== undefined){
let data3 = data.durationMs;
const _errs7 = errors;
if(!(((typeof data3 == "number") && (!(data3 % 1) && !isNaN(data3))) && (isFinite(data3)))){
validate58.errors = [{instancePath:instancePath+"/durationMs",schemaPath:"#/properties/durationMs/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioSource !== undefined){
const _errs9 = errors;
if(!(validate59(data.audioSource, {instancePath:instancePath+"/audioSource",parentData:data,parentDataProperty:"audioSource",rootData}))){
vErrors = vErrors === null ? validate59.errors : vErrors.concat(validate59.errors);
errors = vErrors.length;
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate58.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate58.errors = vErrors;
return errors === 0;
}


function validate28(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((((((((data.id === undefined) && (missing0 = "id")) || ((data.version === undefined) && (missing0 = "version"))) || ((data.name === undefined) && (missing0 = "name"))) || ((data.aliases === undefined) && (missing0 = "aliases"))) || ((data.provenance === undefined) && (missing0 = "provenance"))) || ((data.deity === undefined) && (missing0 = "deity"))) || ((data.isMajor === undefined) && (missing0 = "isMajor"))) || ((data.publishedDates === undefined) && (missing0 = "publishedDates"))) || ((data.dateRule === undefined) && (missing0 = "dateRule"))) || ((data.significance === undefined) && (missing0 = "significance"))) || ((data.prepGuide === undefined) && (missing0 = "prepGuide"))) || ((data.preparationChecklist === undefined) && (missing0 = "preparationChecklist"))){
validate28.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate28.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.version !== undefined){
let data1 = data.version;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate28.errors = [{instancePath:instancePath+"/version",schemaPath:"#/properties/version/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs5 = errors;
if(!(validate23(data.name, {instancePath:instancePath+"/name",parentData:data,parentDataProperty:"name",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs6 = errors;
if(errors === _errs6){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs8 = errors;
if(typeof data3[i0] !== "string"){
validate28.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs8 === errors;
if(!valid1){
break;
}
}
}
else {
validate28.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.provenance !== undefined){
const _errs10 = errors;
if(!(validate30(data.provenance, {instancePath:instancePath+"/provenance",parentData:data,parentDataProperty:"provenance",rootData}))){
vErrors = vErrors === null ? validate30.errors : vErrors.concat(validate30.errors);
errors = vErrors.length;
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deity !== undefined){
const _errs11 = errors;
if(typeof data.deity !== "string"){
validate28.errors = [{instancePath:instancePath+"/deity",schemaPath:"#/properties/deity/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.illustrationId !== undefined){
const _errs13 = errors;
if(!(validate38(data.illustrationId, {instancePath:instancePath+"/illustrationId",parentData:data,parentDataProperty:"illustrationId",rootData}))){
vErrors = vErrors === null ? validate38.errors : vErrors.concat(validate38.errors);
errors = vErrors.length;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isMajor !== undefined){
const _errs14 = errors;
if(typeof data.isMajor !== "boolean"){
validate28.errors = [{instancePath:instancePath+"/isMajor",schemaPath:"#/properties/isMajor/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.publishedDates !== undefined){
let data9 = data.publishedDates;
const _errs16 = errors;
if(errors === _errs16){
if(Array.isArray(data9)){
var valid2 = true;
const len1 = data9.length;
for(let i1=0; i1<len1; i1++){
const _errs18 = errors;
if(typeof data9[i1] !== "string"){
validate28.errors = [{instancePath:instancePath+"/publishedDates/" + i1,schemaPath:"#/properties/publishedDates/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs18 === errors;
if(!valid2){
break;
}
}
}
else {
validate28.errors = [{instancePath:instancePath+"/publishedDates",schemaPath:"#/properties/publishedDates/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.dateRule !== undefined){
const _errs20 = errors;
if(!(validate40(data.dateRule, {instancePath:instancePath+"/dateRule",parentData:data,parentDataProperty:"dateRule",rootData}))){
vErrors = vErrors === null ? validate40.errors : vErrors.concat(validate40.errors);
errors = vErrors.length;
}
var valid0 = _errs20 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.poojaWindow !== undefined){
const _errs21 = errors;
if(!(validate43(data.poojaWindow, {instancePath:instancePath+"/poojaWindow",parentData:data,parentDataProperty:"poojaWindow",rootData}))){
vErrors = vErrors === null ? validate43.errors : vErrors.concat(validate43.errors);
errors = vErrors.length;
}
var valid0 = _errs21 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.poojaId !== undefined){
const _errs22 = errors;
if(typeof data.poojaId !== "string"){
validate28.errors = [{instancePath:instancePath+"/poojaId",schemaPath:"#/properties/poojaId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.significance !== undefined){
const _errs24 = errors;
if(!(validate23(data.significance, {instancePath:instancePath+"/significance",parentData:data,parentDataProperty:"significance",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs24 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.prepGuide !== undefined){
const _errs25 = errors;
if(!(validate23(data.prepGuide, {instancePath:instancePath+"/prepGuide",parentData:data,parentDataProperty:"prepGuide",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs25 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.preparationChecklist !== undefined){
let data16 = data.preparationChecklist;
const _errs26 = errors;
if(errors === _errs26){
if(Array.isArray(data16)){
var valid3 = true;
const len2 = data16.length;
for(let i2=0; i2<len2; i2++){
const _errs28 = errors;
if(!(validate55(data16[i2], {instancePath:instancePath+"/preparationChecklist/" + i2,parentData:data16,parentDataProperty:i2,rootData}))){
vErrors = vErrors === null ? validate55.errors : vErrors.concat(validate55.errors);
errors = vErrors.length;
}
var valid3 = _errs28 === errors;
if(!valid3){
break;
}
}
}
else {
validate28.errors = [{instancePath:instancePath+"/preparationChecklist",schemaPath:"#/properties/preparationChecklist/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs26 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioFiles !== undefined){
let data18 = data.audioFiles;
const _errs29 = errors;
if(errors === _errs29){
if(Array.isArray(data18)){
var valid4 = true;
const len3 = data18.length;
for(let i3=0; i3<len3; i3++){
const _errs31 = errors;
if(!(validate58(data18[i3], {instancePath:instancePath+"/audioFiles/" + i3,parentData:data18,parentDataProperty:i3,rootData}))){
vErrors = vErrors === null ? validate58.errors : vErrors.concat(validate58.errors);
errors = vErrors.length;
}
var valid4 = _errs31 === errors;
if(!valid4){
break;
}
}
}
else {
validate28.errors = [{instancePath:instancePath+"/audioFiles",schemaPath:"#/properties/audioFiles/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs29 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate28.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate28.errors = vErrors;
return errors === 0;
}

export const isIllustrationId = validate62;

function validate62(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate62.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((((((((data === "bell") || (data === "diya")) || (data === "flowers")) || (data === "havan-kund")) || (data === "incense")) || (data === "kalash")) || (data === "kids")) || (data === "mala")) || (data === "namaste")) || (data === "prasad")) || (data === "scripture")) || (data === "thali")) || (data === "tilak")) || (data === "water"))){
validate62.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema15.enum}}];
return false;
}
validate62.errors = vErrors;
return errors === 0;
}

export const isIndexItem = validate63;
const schema26 = {"type":"object","required":["id","kind","version","bytes","title","deity"],"properties":{"id":{"type":"string","description":"Unique across all kinds."},"kind":{"$ref":"#/components/schemas/Kind"},"version":{"type":"integer","format":"int64","description":"The release in which the item last changed."},"bytes":{"type":"integer","format":"int64","description":"Size of a whole download, which is the entity, the texts that its steps name, and their clips."},"title":{"$ref":"#/components/schemas/LocalizedText"},"deity":{"type":"string"},"category":{"type":"string","description":"A PoojaCategory or a TextCategory."},"durationMin":{"type":"integer"},"weekday":{"type":"integer"},"festivalId":{"type":"string"},"isKids":{"type":"boolean"},"occasion":{"$ref":"#/components/schemas/Occasion"},"jaapEnabled":{"type":"boolean"},"firstLine":{"type":"string","description":"Of a jaap mantra or of a text other than a katha."},"chapterCount":{"type":"integer"},"verseCount":{"type":"integer"}}};
const schema27 = {"type":"string","enum":["pooja","havan","mantra","text","festival"]};

function validate64(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate64.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((((data === "pooja") || (data === "havan")) || (data === "mantra")) || (data === "text")) || (data === "festival"))){
validate64.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema27.enum}}];
return false;
}
validate64.errors = vErrors;
return errors === 0;
}

const schema28 = {"type":"string","enum":["waking","bathing","study","meal","lamp","bedtime"]};

function validate67(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate67.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((data === "waking") || (data === "bathing")) || (data === "study")) || (data === "meal")) || (data === "lamp")) || (data === "bedtime"))){
validate67.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema28.enum}}];
return false;
}
validate67.errors = vErrors;
return errors === 0;
}


function validate63(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.kind === undefined) && (missing0 = "kind"))) || ((data.version === undefined) && (missing0 = "version"))) || ((data.bytes === undefined) && (missing0 = "bytes"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.deity === undefined) && (missing0 = "deity"))){
validate63.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate63.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.kind !== undefined){
const _errs3 = errors;
if(!(validate64(data.kind, {instancePath:instancePath+"/kind",parentData:data,parentDataProperty:"kind",rootData}))){
vErrors = vErrors === null ? validate64.errors : vErrors.concat(validate64.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.version !== undefined){
let data2 = data.version;
const _errs4 = errors;
if(!(((typeof data2 == "number") && (!(data2 % 1) && !isNaN(data2))) && (isFinite(data2)))){
validate63.errors = [{instancePath:instancePath+"/version",schemaPath:"#/properties/version/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.bytes !== undefined){
let data3 = data.bytes;
const _errs6 = errors;
if(!(((typeof data3 == "number") && (!(data3 % 1) && !isNaN(data3))) && (isFinite(data3)))){
validate63.errors = [{instancePath:instancePath+"/bytes",schemaPath:"#/properties/bytes/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs8 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deity !== undefined){
const _errs9 = errors;
if(typeof data.deity !== "string"){
validate63.errors = [{instancePath:instancePath+"/deity",schemaPath:"#/properties/deity/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.category !== undefined){
const _errs11 = errors;
if(typeof data.category !== "string"){
validate63.errors = [{instancePath:instancePath+"/category",schemaPath:"#/properties/category/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.durationMin !== undefined){
let data7 = data.durationMin;
const _errs13 = errors;
if(!(((typeof data7 == "number") && (!(data7 % 1) && !isNaN(data7))) && (isFinite(data7)))){
validate63.errors = [{instancePath:instancePath+"/durationMin",schemaPath:"#/properties/durationMin/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.weekday !== undefined){
let data8 = data.weekday;
const _errs15 = errors;
if(!(((typeof data8 == "number") && (!(data8 % 1) && !isNaN(data8))) && (isFinite(data8)))){
validate63.errors = [{instancePath:instancePath+"/weekday",schemaPath:"#/properties/weekday/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.festivalId !== undefined){
const _errs17 = errors;
if(typeof data.festivalId !== "string"){
validate63.errors = [{instancePath:instancePath+"/festivalId",schemaPath:"#/properties/festivalId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs17 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isKids !== undefined){
const _errs19 = errors;
if(typeof data.isKids !== "boolean"){
validate63.errors = [{instancePath:instancePath+"/isKids",schemaPath:"#/properties/isKids/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.occasion !== undefined){
const _errs21 = errors;
if(!(validate67(data.occasion, {instancePath:instancePath+"/occasion",parentData:data,parentDataProperty:"occasion",rootData}))){
vErrors = vErrors === null ? validate67.errors : vErrors.concat(validate67.errors);
errors = vErrors.length;
}
var valid0 = _errs21 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.jaapEnabled !== undefined){
const _errs22 = errors;
if(typeof data.jaapEnabled !== "boolean"){
validate63.errors = [{instancePath:instancePath+"/jaapEnabled",schemaPath:"#/properties/jaapEnabled/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.firstLine !== undefined){
const _errs24 = errors;
if(typeof data.firstLine !== "string"){
validate63.errors = [{instancePath:instancePath+"/firstLine",schemaPath:"#/properties/firstLine/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs24 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.chapterCount !== undefined){
let data14 = data.chapterCount;
const _errs26 = errors;
if(!(((typeof data14 == "number") && (!(data14 % 1) && !isNaN(data14))) && (isFinite(data14)))){
validate63.errors = [{instancePath:instancePath+"/chapterCount",schemaPath:"#/properties/chapterCount/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs26 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.verseCount !== undefined){
let data15 = data.verseCount;
const _errs28 = errors;
if(!(((typeof data15 == "number") && (!(data15 % 1) && !isNaN(data15))) && (isFinite(data15)))){
validate63.errors = [{instancePath:instancePath+"/verseCount",schemaPath:"#/properties/verseCount/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs28 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate63.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate63.errors = vErrors;
return errors === 0;
}

export const isMantra = validate69;
const schema29 = {"type":"object","required":["id","version","title","aliases","provenance","deity","language","original","transliteration","meaning","wordBreakdown","jaapEnabled"],"properties":{"id":{"type":"string"},"version":{"type":"integer","format":"int64"},"title":{"$ref":"#/components/schemas/LocalizedText"},"aliases":{"type":"array","items":{"type":"string"}},"provenance":{"$ref":"#/components/schemas/Provenance"},"deity":{"type":"string"},"language":{"$ref":"#/components/schemas/OriginalLanguage"},"original":{"type":"string","description":"Lines separated by a line feed."},"transliteration":{"type":"string","description":"As many lines as `original`."},"meaning":{"$ref":"#/components/schemas/LocalizedText"},"wordBreakdown":{"type":"array","items":{"$ref":"#/components/schemas/Word"}},"jaapEnabled":{"type":"boolean"},"audioUrl":{"type":"string"},"lineOffsetsMs":{"$ref":"#/components/schemas/LineOffsetsMs"},"audioFiles":{"type":"array","items":{"$ref":"#/components/schemas/AudioFile"}}}};
const schema30 = {"description":"`sa` is Sanskrit, transliterated as IAST. `hi` is Hindi, Awadhi or Braj, spelt as sung.","type":"string","enum":["sa","hi"]};

function validate72(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate72.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((data === "sa") || (data === "hi"))){
validate72.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema30.enum}}];
return false;
}
validate72.errors = vErrors;
return errors === 0;
}

const schema31 = {"type":"object","required":["word","meaning"],"properties":{"word":{"type":"string"},"meaning":{"$ref":"#/components/schemas/LocalizedText"}}};

function validate75(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.word === undefined) && (missing0 = "word")) || ((data.meaning === undefined) && (missing0 = "meaning"))){
validate75.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.word !== undefined){
const _errs1 = errors;
if(typeof data.word !== "string"){
validate75.errors = [{instancePath:instancePath+"/word",schemaPath:"#/properties/word/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.meaning !== undefined){
const _errs3 = errors;
if(!(validate23(data.meaning, {instancePath:instancePath+"/meaning",parentData:data,parentDataProperty:"meaning",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate75.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate75.errors = vErrors;
return errors === 0;
}

const schema32 = {"description":"Where each line of `original` starts in the clip. The first is 0.","type":"array","items":{"type":"integer"}};

function validate78(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(Array.isArray(data)){
var valid0 = true;
const len0 = data.length;
for(let i0=0; i0<len0; i0++){
let data0 = data[i0];
const _errs1 = errors;
if(!(((typeof data0 == "number") && (!(data0 % 1) && !isNaN(data0))) && (isFinite(data0)))){
validate78.errors = [{instancePath:instancePath+"/" + i0,schemaPath:"#/items/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs1 === errors;
if(!valid0){
break;
}
}
}
else {
validate78.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
validate78.errors = vErrors;
return errors === 0;
}


function validate69(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((((((((data.id === undefined) && (missing0 = "id")) || ((data.version === undefined) && (missing0 = "version"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.aliases === undefined) && (missing0 = "aliases"))) || ((data.provenance === undefined) && (missing0 = "provenance"))) || ((data.deity === undefined) && (missing0 = "deity"))) || ((data.language === undefined) && (missing0 = "language"))) || ((data.original === undefined) && (missing0 = "original"))) || ((data.transliteration === undefined) && (missing0 = "transliteration"))) || ((data.meaning === undefined) && (missing0 = "meaning"))) || ((data.wordBreakdown === undefined) && (missing0 = "wordBreakdown"))) || ((data.jaapEnabled === undefined) && (missing0 = "jaapEnabled"))){
validate69.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate69.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.version !== undefined){
let data1 = data.version;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate69.errors = [{instancePath:instancePath+"/version",schemaPath:"#/properties/version/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs5 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs6 = errors;
if(errors === _errs6){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs8 = errors;
if(typeof data3[i0] !== "string"){
validate69.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs8 === errors;
if(!valid1){
break;
}
}
}
else {
validate69.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.provenance !== undefined){
const _errs10 = errors;
if(!(validate30(data.provenance, {instancePath:instancePath+"/provenance",parentData:data,parentDataProperty:"provenance",rootData}))){
vErrors = vErrors === null ? validate30.errors : vErrors.concat(validate30.errors);
errors = vErrors.length;
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deity !== undefined){
const _errs11 = errors;
if(typeof data.deity !== "string"){
validate69.errors = [{instancePath:instancePath+"/deity",schemaPath:"#/properties/deity/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.language !== undefined){
const _errs13 = errors;
if(!(validate72(data.language, {instancePath:instancePath+"/language",parentData:data,parentDataProperty:"language",rootData}))){
vErrors = vErrors === null ? validate72.errors : vErrors.concat(validate72.errors);
errors = vErrors.length;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.original !== undefined){
const _errs14 = errors;
if(typeof data.original !== "string"){
validate69.errors = [{instancePath:instancePath+"/original",schemaPath:"#/properties/original/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.transliteration !== undefined){
const _errs16 = errors;
if(typeof data.transliteration !== "string"){
validate69.errors = [{instancePath:instancePath+"/transliteration",schemaPath:"#/properties/transliteration/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.meaning !== undefined){
const _errs18 = errors;
if(!(validate23(data.meaning, {instancePath:instancePath+"/meaning",parentData:data,parentDataProperty:"meaning",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs18 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.wordBreakdown !== undefined){
let data11 = data.wordBreakdown;
const _errs19 = errors;
if(errors === _errs19){
if(Array.isArray(data11)){
var valid2 = true;
const len1 = data11.length;
for(let i1=0; i1<len1; i1++){
const _errs21 = errors;
if(!(validate75(data11[i1], {instancePath:instancePath+"/wordBreakdown/" + i1,parentData:data11,parentDataProperty:i1,rootData}))){
vErrors = vErrors === null ? validate75.errors : vErrors.concat(validate75.errors);
errors = vErrors.length;
}
var valid2 = _errs21 === errors;
if(!valid2){
break;
}
}
}
else {
validate69.errors = [{instancePath:instancePath+"/wordBreakdown",schemaPath:"#/properties/wordBreakdown/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.jaapEnabled !== undefined){
const _errs22 = errors;
if(typeof data.jaapEnabled !== "boolean"){
validate69.errors = [{instancePath:instancePath+"/jaapEnabled",schemaPath:"#/properties/jaapEnabled/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioUrl !== undefined){
const _errs24 = errors;
if(typeof data.audioUrl !== "string"){
validate69.errors = [{instancePath:instancePath+"/audioUrl",schemaPath:"#/properties/audioUrl/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs24 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lineOffsetsMs !== undefined){
const _errs26 = errors;
if(!(validate78(data.lineOffsetsMs, {instancePath:instancePath+"/lineOffsetsMs",parentData:data,parentDataProperty:"lineOffsetsMs",rootData}))){
vErrors = vErrors === null ? validate78.errors : vErrors.concat(validate78.errors);
errors = vErrors.length;
}
var valid0 = _errs26 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioFiles !== undefined){
let data16 = data.audioFiles;
const _errs27 = errors;
if(errors === _errs27){
if(Array.isArray(data16)){
var valid3 = true;
const len2 = data16.length;
for(let i2=0; i2<len2; i2++){
const _errs29 = errors;
if(!(validate58(data16[i2], {instancePath:instancePath+"/audioFiles/" + i2,parentData:data16,parentDataProperty:i2,rootData}))){
vErrors = vErrors === null ? validate58.errors : vErrors.concat(validate58.errors);
errors = vErrors.length;
}
var valid3 = _errs29 === errors;
if(!valid3){
break;
}
}
}
else {
validate69.errors = [{instancePath:instancePath+"/audioFiles",schemaPath:"#/properties/audioFiles/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs27 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate69.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate69.errors = vErrors;
return errors === 0;
}

export const isPooja = validate81;
const schema33 = {"description":"A pooja or a havan. Only a havan's steps have `titleAudio`.","type":"object","required":["id","version","title","aliases","provenance","category","deity","durationMin","timeOfDay","overview","samagri","steps","mantras"],"properties":{"id":{"type":"string"},"version":{"type":"integer","format":"int64"},"title":{"$ref":"#/components/schemas/LocalizedText"},"aliases":{"type":"array","items":{"type":"string"}},"provenance":{"$ref":"#/components/schemas/Provenance"},"category":{"$ref":"#/components/schemas/PoojaCategory"},"deity":{"type":"string"},"durationMin":{"type":"integer"},"timeOfDay":{"$ref":"#/components/schemas/TimeOfDay"},"weekday":{"type":"integer","minimum":1,"maximum":7,"description":"1 is Monday."},"festivalId":{"type":"string"},"overview":{"$ref":"#/components/schemas/LocalizedText"},"sankalpPurpose":{"$ref":"#/components/schemas/SankalpPurpose"},"samagri":{"type":"array","items":{"$ref":"#/components/schemas/SamagriItem"}},"steps":{"type":"array","items":{"$ref":"#/components/schemas/Step"}},"mantras":{"description":"The mantras that the steps name.","type":"array","items":{"$ref":"#/components/schemas/Mantra"}},"audioFiles":{"description":"The clips of the steps, the sankalp purpose and the mantras, each once.","type":"array","items":{"$ref":"#/components/schemas/AudioFile"}}}};
const schema34 = {"type":"string","enum":["daily","weekly","festival","life_event","havan"]};

function validate84(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate84.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((((data === "daily") || (data === "weekly")) || (data === "festival")) || (data === "life_event")) || (data === "havan"))){
validate84.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema34.enum}}];
return false;
}
validate84.errors = vErrors;
return errors === 0;
}

const schema35 = {"type":"string","enum":["sunrise","morning","midday","afternoon","evening","midnight","moonrise","any"]};

function validate86(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate86.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((data === "sunrise") || (data === "morning")) || (data === "midday")) || (data === "afternoon")) || (data === "evening")) || (data === "midnight")) || (data === "moonrise")) || (data === "any"))){
validate86.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema35.enum}}];
return false;
}
validate86.errors = vErrors;
return errors === 0;
}

const schema36 = {"description":"The Sanskrit clause that ends the sankalp.","type":"object","required":["original","transliteration","meaning"],"properties":{"original":{"type":"string"},"transliteration":{"type":"string"},"meaning":{"$ref":"#/components/schemas/LocalizedText"},"audioUrl":{"type":"string"}}};

function validate89(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((data.original === undefined) && (missing0 = "original")) || ((data.transliteration === undefined) && (missing0 = "transliteration"))) || ((data.meaning === undefined) && (missing0 = "meaning"))){
validate89.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.original !== undefined){
const _errs1 = errors;
if(typeof data.original !== "string"){
validate89.errors = [{instancePath:instancePath+"/original",schemaPath:"#/properties/original/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.transliteration !== undefined){
const _errs3 = errors;
if(typeof data.transliteration !== "string"){
validate89.errors = [{instancePath:instancePath+"/transliteration",schemaPath:"#/properties/transliteration/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.meaning !== undefined){
const _errs5 = errors;
if(!(validate23(data.meaning, {instancePath:instancePath+"/meaning",parentData:data,parentDataProperty:"meaning",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioUrl !== undefined){
const _errs6 = errors;
if(typeof data.audioUrl !== "string"){
validate89.errors = [{instancePath:instancePath+"/audioUrl",schemaPath:"#/properties/audioUrl/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
else {
validate89.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate89.errors = vErrors;
return errors === 0;
}

const schema37 = {"type":"object","required":["id","name","quantity","isEssential"],"properties":{"id":{"type":"string"},"name":{"$ref":"#/components/schemas/LocalizedText"},"quantity":{"$ref":"#/components/schemas/LocalizedText"},"isEssential":{"type":"boolean"},"substitute":{"$ref":"#/components/schemas/LocalizedText"}}};

function validate92(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.id === undefined) && (missing0 = "id")) || ((data.name === undefined) && (missing0 = "name"))) || ((data.quantity === undefined) && (missing0 = "quantity"))) || ((data.isEssential === undefined) && (missing0 = "isEssential"))){
validate92.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate92.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.name !== undefined){
const _errs3 = errors;
if(!(validate23(data.name, {instancePath:instancePath+"/name",parentData:data,parentDataProperty:"name",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.quantity !== undefined){
const _errs4 = errors;
if(!(validate23(data.quantity, {instancePath:instancePath+"/quantity",parentData:data,parentDataProperty:"quantity",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isEssential !== undefined){
const _errs5 = errors;
if(typeof data.isEssential !== "boolean"){
validate92.errors = [{instancePath:instancePath+"/isEssential",schemaPath:"#/properties/isEssential/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.substitute !== undefined){
const _errs7 = errors;
if(!(validate23(data.substitute, {instancePath:instancePath+"/substitute",parentData:data,parentDataProperty:"substitute",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate92.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate92.errors = vErrors;
return errors === 0;
}

const schema38 = {"type":"object","required":["id","order","type","title","illustrationId","instruction"],"properties":{"id":{"type":"string"},"order":{"type":"integer","description":"One-based."},"type":{"$ref":"#/components/schemas/StepType"},"title":{"$ref":"#/components/schemas/LocalizedText"},"illustrationId":{"$ref":"#/components/schemas/IllustrationId"},"instruction":{"$ref":"#/components/schemas/LocalizedText"},"mantraId":{"type":"string"},"repeatCount":{"type":"integer","description":"How often the mantra is chanted. Absent means once."},"textId":{"type":"string"},"pauseSec":{"type":"integer","description":"Absent where the step must wait for the user."},"ahutiTarget":{"type":"integer","description":"Each line of the mantra that ends in स्वाहा is one ahuti."},"isAhutiTargetAdjustable":{"type":"boolean"},"isSafetyCritical":{"type":"boolean","description":"The instruction is given in full even to an experienced user."},"audio":{"$ref":"#/components/schemas/LocalizedAudio"},"titleAudio":{"$ref":"#/components/schemas/LocalizedAudio"}}};
const schema39 = {"type":"string","enum":["standard","sankalp","ahuti"]};

function validate98(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate98.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((data === "standard") || (data === "sankalp")) || (data === "ahuti"))){
validate98.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema39.enum}}];
return false;
}
validate98.errors = vErrors;
return errors === 0;
}

const schema40 = {"description":"Clip paths by spoken language.","type":"object","required":["hi","en"],"properties":{"hi":{"type":"string"},"en":{"type":"string"}}};

function validate103(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.hi === undefined) && (missing0 = "hi")) || ((data.en === undefined) && (missing0 = "en"))){
validate103.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.hi !== undefined){
const _errs1 = errors;
if(typeof data.hi !== "string"){
validate103.errors = [{instancePath:instancePath+"/hi",schemaPath:"#/properties/hi/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.en !== undefined){
const _errs3 = errors;
if(typeof data.en !== "string"){
validate103.errors = [{instancePath:instancePath+"/en",schemaPath:"#/properties/en/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate103.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate103.errors = vErrors;
return errors === 0;
}


function validate97(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.order === undefined) && (missing0 = "order"))) || ((data.type === undefined) && (missing0 = "type"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.illustrationId === undefined) && (missing0 = "illustrationId"))) || ((data.instruction === undefined) && (missing0 = "instruction"))){
validate97.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate97.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.order !== undefined){
let data1 = data.order;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate97.errors = [{instancePath:instancePath+"/order",schemaPath:"#/properties/order/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.type !== undefined){
const _errs5 = errors;
if(!(validate98(data.type, {instancePath:instancePath+"/type",parentData:data,parentDataProperty:"type",rootData}))){
vErrors = vErrors === null ? validate98.errors : vErrors.concat(validate98.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs6 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.illustrationId !== undefined){
const _errs7 = errors;
if(!(validate38(data.illustrationId, {instancePath:instancePath+"/illustrationId",parentData:data,parentDataProperty:"illustrationId",rootData}))){
vErrors = vErrors === null ? validate38.errors : vErrors.concat(validate38.errors);
errors = vErrors.length;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.instruction !== undefined){
const _errs8 = errors;
if(!(validate23(data.instruction, {instancePath:instancePath+"/instruction",parentData:data,parentDataProperty:"instruction",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.mantraId !== undefined){
const _errs9 = errors;
if(typeof data.mantraId !== "string"){
validate97.errors = [{instancePath:instancePath+"/mantraId",schemaPath:"#/properties/mantraId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.repeatCount !== undefined){
let data7 = data.repeatCount;
const _errs11 = errors;
if(!(((typeof data7 == "number") && (!(data7 % 1) && !isNaN(data7))) && (isFinite(data7)))){
validate97.errors = [{instancePath:instancePath+"/repeatCount",schemaPath:"#/properties/repeatCount/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.textId !== undefined){
const _errs13 = errors;
if(typeof data.textId !== "string"){
validate97.errors = [{instancePath:instancePath+"/textId",schemaPath:"#/properties/textId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.pauseSec !== undefined){
let data9 = data.pauseSec;
const _errs15 = errors;
if(!(((typeof data9 == "number") && (!(data9 % 1) && !isNaN(data9))) && (isFinite(data9)))){
validate97.errors = [{instancePath:instancePath+"/pauseSec",schemaPath:"#/properties/pauseSec/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.ahutiTarget !== undefined){
let data10 = data.ahutiTarget;
const _errs17 = errors;
if(!(((typeof data10 == "number") && (!(data10 % 1) && !isNaN(data10))) && (isFinite(data10)))){
validate97.errors = [{instancePath:instancePath+"/ahutiTarget",schemaPath:"#/properties/ahutiTarget/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs17 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isAhutiTargetAdjustable !== undefined){
const _errs19 = errors;
if(typeof data.isAhutiTargetAdjustable !== "boolean"){
validate97.errors = [{instancePath:instancePath+"/isAhutiTargetAdjustable",schemaPath:"#/properties/isAhutiTargetAdjustable/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isSafetyCritical !== undefined){
const _errs21 = errors;
if(typeof data.isSafetyCritical !== "boolean"){
validate97.errors = [{instancePath:instancePath+"/isSafetyCritical",schemaPath:"#/properties/isSafetyCritical/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs21 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audio !== undefined){
const _errs23 = errors;
if(!(validate103(data.audio, {instancePath:instancePath+"/audio",parentData:data,parentDataProperty:"audio",rootData}))){
vErrors = vErrors === null ? validate103.errors : vErrors.concat(validate103.errors);
errors = vErrors.length;
}
var valid0 = _errs23 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.titleAudio !== undefined){
const _errs24 = errors;
if(!(validate103(data.titleAudio, {instancePath:instancePath+"/titleAudio",parentData:data,parentDataProperty:"titleAudio",rootData}))){
vErrors = vErrors === null ? validate103.errors : vErrors.concat(validate103.errors);
errors = vErrors.length;
}
var valid0 = _errs24 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate97.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate97.errors = vErrors;
return errors === 0;
}


function validate81(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((((((((((data.id === undefined) && (missing0 = "id")) || ((data.version === undefined) && (missing0 = "version"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.aliases === undefined) && (missing0 = "aliases"))) || ((data.provenance === undefined) && (missing0 = "provenance"))) || ((data.category === undefined) && (missing0 = "category"))) || ((data.deity === undefined) && (missing0 = "deity"))) || ((data.durationMin === undefined) && (missing0 = "durationMin"))) || ((data.timeOfDay === undefined) && (missing0 = "timeOfDay"))) || ((data.overview === undefined) && (missing0 = "overview"))) || ((data.samagri === undefined) && (missing0 = "samagri"))) || ((data.steps === undefined) && (missing0 = "steps"))) || ((data.mantras === undefined) && (missing0 = "mantras"))){
validate81.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate81.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.version !== undefined){
let data1 = data.version;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate81.errors = [{instancePath:instancePath+"/version",schemaPath:"#/properties/version/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs5 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs6 = errors;
if(errors === _errs6){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs8 = errors;
if(typeof data3[i0] !== "string"){
validate81.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs8 === errors;
if(!valid1){
break;
}
}
}
else {
validate81.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.provenance !== undefined){
const _errs10 = errors;
if(!(validate30(data.provenance, {instancePath:instancePath+"/provenance",parentData:data,parentDataProperty:"provenance",rootData}))){
vErrors = vErrors === null ? validate30.errors : vErrors.concat(validate30.errors);
errors = vErrors.length;
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.category !== undefined){
const _errs11 = errors;
if(!(validate84(data.category, {instancePath:instancePath+"/category",parentData:data,parentDataProperty:"category",rootData}))){
vErrors = vErrors === null ? validate84.errors : vErrors.concat(validate84.errors);
errors = vErrors.length;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deity !== undefined){
const _errs12 = errors;
if(typeof data.deity !== "string"){
validate81.errors = [{instancePath:instancePath+"/deity",schemaPath:"#/properties/deity/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.durationMin !== undefined){
let data8 = data.durationMin;
const _errs14 = errors;
if(!(((typeof data8 == "number") && (!(data8 % 1) && !isNaN(data8))) && (isFinite(data8)))){
validate81.errors = [{instancePath:instancePath+"/durationMin",schemaPath:"#/properties/durationMin/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.timeOfDay !== undefined){
const _errs16 = errors;
if(!(validate86(data.timeOfDay, {instancePath:instancePath+"/timeOfDay",parentData:data,parentDataProperty:"timeOfDay",rootData}))){
vErrors = vErrors === null ? validate86.errors : vErrors.concat(validate86.errors);
errors = vErrors.length;
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.weekday !== undefined){
let data10 = data.weekday;
const _errs17 = errors;
if(!(((typeof data10 == "number") && (!(data10 % 1) && !isNaN(data10))) && (isFinite(data10)))){
validate81.errors = [{instancePath:instancePath+"/weekday",schemaPath:"#/properties/weekday/type",keyword:"type",params:{type: "integer"}}];
return false;
}
if(errors === _errs17){
if((typeof data10 == "number") && (isFinite(data10))){
if(data10 > 7 || isNaN(data10)){
validate81.errors = [{instancePath:instancePath+"/weekday",schemaPath:"#/properties/weekday/maximum",keyword:"maximum",params:{comparison: "<=", limit: 7}}];
return false;
}
else {
if(data10 < 1 || isNaN(data10)){
validate81.errors = [{instancePath:instancePath+"/weekday",schemaPath:"#/properties/weekday/minimum",keyword:"minimum",params:{comparison: ">=", limit: 1}}];
return false;
}
}
}
}
var valid0 = _errs17 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.festivalId !== undefined){
const _errs19 = errors;
if(typeof data.festivalId !== "string"){
validate81.errors = [{instancePath:instancePath+"/festivalId",schemaPath:"#/properties/festivalId/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.overview !== undefined){
const _errs21 = errors;
if(!(validate23(data.overview, {instancePath:instancePath+"/overview",parentData:data,parentDataProperty:"overview",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs21 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.sankalpPurpose !== undefined){
const _errs22 = errors;
if(!(validate89(data.sankalpPurpose, {instancePath:instancePath+"/sankalpPurpose",parentData:data,parentDataProperty:"sankalpPurpose",rootData}))){
vErrors = vErrors === null ? validate89.errors : vErrors.concat(validate89.errors);
errors = vErrors.length;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.samagri !== undefined){
let data14 = data.samagri;
const _errs23 = errors;
if(errors === _errs23){
if(Array.isArray(data14)){
var valid2 = true;
const len1 = data14.length;
for(let i1=0; i1<len1; i1++){
const _errs25 = errors;
if(!(validate92(data14[i1], {instancePath:instancePath+"/samagri/" + i1,parentData:data14,parentDataProperty:i1,rootData}))){
vErrors = vErrors === null ? validate92.errors : vErrors.concat(validate92.errors);
errors = vErrors.length;
}
var valid2 = _errs25 === errors;
if(!valid2){
break;
}
}
}
else {
validate81.errors = [{instancePath:instancePath+"/samagri",schemaPath:"#/properties/samagri/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs23 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.steps !== undefined){
let data16 = data.steps;
const _errs26 = errors;
if(errors === _errs26){
if(Array.isArray(data16)){
var valid3 = true;
const len2 = data16.length;
for(let i2=0; i2<len2; i2++){
const _errs28 = errors;
if(!(validate97(data16[i2], {instancePath:instancePath+"/steps/" + i2,parentData:data16,parentDataProperty:i2,rootData}))){
vErrors = vErrors === null ? validate97.errors : vErrors.concat(validate97.errors);
errors = vErrors.length;
}
var valid3 = _errs28 === errors;
if(!valid3){
break;
}
}
}
else {
validate81.errors = [{instancePath:instancePath+"/steps",schemaPath:"#/properties/steps/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs26 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.mantras !== undefined){
let data18 = data.mantras;
const _errs29 = errors;
if(errors === _errs29){
if(Array.isArray(data18)){
var valid4 = true;
const len3 = data18.length;
for(let i3=0; i3<len3; i3++){
const _errs31 = errors;
if(!(validate69(data18[i3], {instancePath:instancePath+"/mantras/" + i3,parentData:data18,parentDataProperty:i3,rootData}))){
vErrors = vErrors === null ? validate69.errors : vErrors.concat(validate69.errors);
errors = vErrors.length;
}
var valid4 = _errs31 === errors;
if(!valid4){
break;
}
}
}
else {
validate81.errors = [{instancePath:instancePath+"/mantras",schemaPath:"#/properties/mantras/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs29 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioFiles !== undefined){
let data20 = data.audioFiles;
const _errs32 = errors;
if(errors === _errs32){
if(Array.isArray(data20)){
var valid5 = true;
const len4 = data20.length;
for(let i4=0; i4<len4; i4++){
const _errs34 = errors;
if(!(validate58(data20[i4], {instancePath:instancePath+"/audioFiles/" + i4,parentData:data20,parentDataProperty:i4,rootData}))){
vErrors = vErrors === null ? validate58.errors : vErrors.concat(validate58.errors);
errors = vErrors.length;
}
var valid5 = _errs34 === errors;
if(!valid5){
break;
}
}
}
else {
validate81.errors = [{instancePath:instancePath+"/audioFiles",schemaPath:"#/properties/audioFiles/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs32 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate81.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate81.errors = vErrors;
return errors === 0;
}

export const isSearchDocument = validate109;
const schema41 = {"type":"object","required":["id","kind","title","aliases","deityNames","passages"],"properties":{"id":{"type":"string"},"kind":{"$ref":"#/components/schemas/Kind"},"title":{"$ref":"#/components/schemas/LocalizedText"},"aliases":{"type":"array","items":{"type":"string"},"description":"A pooja's include the names and aliases of its festivals."},"deityNames":{"type":"array","items":{"type":"string"},"description":"The deity's names and aliases."},"jaapEnabled":{"type":"boolean"},"passages":{"type":"array","items":{"$ref":"#/components/schemas/SearchPassage"}}}};
const schema42 = {"description":"A verse, or a whole mantra as chapter 1, verse 1.","type":"object","required":["chapter","verse","original","meanings"],"properties":{"chapter":{"type":"integer"},"verse":{"type":"integer"},"original":{"type":"string"},"transliteration":{"type":"string","description":"Only where it is typed and so cannot be derived."},"meanings":{"type":"array","items":{"type":"string"},"description":"The `simple` meaning in each language, then on a first verse the names of its chapter."}}};

function validate112(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((data.chapter === undefined) && (missing0 = "chapter")) || ((data.verse === undefined) && (missing0 = "verse"))) || ((data.original === undefined) && (missing0 = "original"))) || ((data.meanings === undefined) && (missing0 = "meanings"))){
validate112.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.chapter !== undefined){
let data0 = data.chapter;
const _errs1 = errors;
if(!(((typeof data0 == "number") && (!(data0 % 1) && !isNaN(data0))) && (isFinite(data0)))){
validate112.errors = [{instancePath:instancePath+"/chapter",schemaPath:"#/properties/chapter/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.verse !== undefined){
let data1 = data.verse;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate112.errors = [{instancePath:instancePath+"/verse",schemaPath:"#/properties/verse/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.original !== undefined){
const _errs5 = errors;
if(typeof data.original !== "string"){
validate112.errors = [{instancePath:instancePath+"/original",schemaPath:"#/properties/original/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.transliteration !== undefined){
const _errs7 = errors;
if(typeof data.transliteration !== "string"){
validate112.errors = [{instancePath:instancePath+"/transliteration",schemaPath:"#/properties/transliteration/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.meanings !== undefined){
let data4 = data.meanings;
const _errs9 = errors;
if(errors === _errs9){
if(Array.isArray(data4)){
var valid1 = true;
const len0 = data4.length;
for(let i0=0; i0<len0; i0++){
const _errs11 = errors;
if(typeof data4[i0] !== "string"){
validate112.errors = [{instancePath:instancePath+"/meanings/" + i0,schemaPath:"#/properties/meanings/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs11 === errors;
if(!valid1){
break;
}
}
}
else {
validate112.errors = [{instancePath:instancePath+"/meanings",schemaPath:"#/properties/meanings/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate112.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate112.errors = vErrors;
return errors === 0;
}


function validate109(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.id === undefined) && (missing0 = "id")) || ((data.kind === undefined) && (missing0 = "kind"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.aliases === undefined) && (missing0 = "aliases"))) || ((data.deityNames === undefined) && (missing0 = "deityNames"))) || ((data.passages === undefined) && (missing0 = "passages"))){
validate109.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate109.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.kind !== undefined){
const _errs3 = errors;
if(!(validate64(data.kind, {instancePath:instancePath+"/kind",parentData:data,parentDataProperty:"kind",rootData}))){
vErrors = vErrors === null ? validate64.errors : vErrors.concat(validate64.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs4 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs5 = errors;
if(errors === _errs5){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs7 = errors;
if(typeof data3[i0] !== "string"){
validate109.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs7 === errors;
if(!valid1){
break;
}
}
}
else {
validate109.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deityNames !== undefined){
let data5 = data.deityNames;
const _errs9 = errors;
if(errors === _errs9){
if(Array.isArray(data5)){
var valid2 = true;
const len1 = data5.length;
for(let i1=0; i1<len1; i1++){
const _errs11 = errors;
if(typeof data5[i1] !== "string"){
validate109.errors = [{instancePath:instancePath+"/deityNames/" + i1,schemaPath:"#/properties/deityNames/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid2 = _errs11 === errors;
if(!valid2){
break;
}
}
}
else {
validate109.errors = [{instancePath:instancePath+"/deityNames",schemaPath:"#/properties/deityNames/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs9 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.jaapEnabled !== undefined){
const _errs13 = errors;
if(typeof data.jaapEnabled !== "boolean"){
validate109.errors = [{instancePath:instancePath+"/jaapEnabled",schemaPath:"#/properties/jaapEnabled/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs13 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.passages !== undefined){
let data8 = data.passages;
const _errs15 = errors;
if(errors === _errs15){
if(Array.isArray(data8)){
var valid3 = true;
const len2 = data8.length;
for(let i2=0; i2<len2; i2++){
const _errs17 = errors;
if(!(validate112(data8[i2], {instancePath:instancePath+"/passages/" + i2,parentData:data8,parentDataProperty:i2,rootData}))){
vErrors = vErrors === null ? validate112.errors : vErrors.concat(validate112.errors);
errors = vErrors.length;
}
var valid3 = _errs17 === errors;
if(!valid3){
break;
}
}
}
else {
validate109.errors = [{instancePath:instancePath+"/passages",schemaPath:"#/properties/passages/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
else {
validate109.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate109.errors = vErrors;
return errors === 0;
}

export const isText = validate114;
const schema43 = {"type":"object","required":["id","version","title","aliases","provenance","category","deity","isKids","introduction","translations","chapters"],"properties":{"id":{"type":"string"},"version":{"type":"integer","format":"int64"},"title":{"$ref":"#/components/schemas/LocalizedText"},"aliases":{"type":"array","items":{"type":"string"}},"provenance":{"$ref":"#/components/schemas/Provenance"},"category":{"$ref":"#/components/schemas/TextCategory"},"deity":{"type":"string"},"author":{"$ref":"#/components/schemas/LocalizedText"},"isKids":{"type":"boolean"},"occasion":{"$ref":"#/components/schemas/Occasion"},"introduction":{"$ref":"#/components/schemas/LocalizedText"},"translations":{"description":"The translations that the verses have.","type":"array","items":{"$ref":"#/components/schemas/NamedReference"}},"chapters":{"type":"array","items":{"$ref":"#/components/schemas/Chapter"}},"audioFiles":{"type":"array","items":{"$ref":"#/components/schemas/AudioFile"}}}};
const schema44 = {"type":"string","enum":["aarti","chalisa","shloka","stotram","katha","gita","other"]};

function validate117(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate117.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!(((((((data === "aarti") || (data === "chalisa")) || (data === "shloka")) || (data === "stotram")) || (data === "katha")) || (data === "gita")) || (data === "other"))){
validate117.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema44.enum}}];
return false;
}
validate117.errors = vErrors;
return errors === 0;
}

const schema45 = {"type":"object","required":["number","verses"],"properties":{"number":{"type":"integer","description":"One-based."},"sanskritName":{"type":"string"},"title":{"$ref":"#/components/schemas/LocalizedText"},"summary":{"$ref":"#/components/schemas/LocalizedText"},"verses":{"type":"array","items":{"$ref":"#/components/schemas/Verse"}}}};
const schema46 = {"description":"A verse, or a katha's paragraph, which has `audio` in place of `audioUrl`, an empty transliteration and no words.","type":"object","required":["number","language","original","transliteration","translations","words"],"properties":{"number":{"type":"integer","description":"One-based within the chapter."},"label":{"$ref":"#/components/schemas/VerseLabel"},"speaker":{"$ref":"#/components/schemas/LocalizedText"},"speakerLineIndex":{"type":"integer","description":"The zero-based line that `speaker` begins. Absent means 0."},"language":{"$ref":"#/components/schemas/OriginalLanguage"},"original":{"type":"string"},"transliteration":{"type":"string"},"translations":{"description":"By translation id. `simple` is always present.","type":"object","additionalProperties":{"$ref":"#/components/schemas/Translation"}},"words":{"type":"array","items":{"$ref":"#/components/schemas/Word"}},"audioUrl":{"type":"string"},"lineOffsetsMs":{"$ref":"#/components/schemas/LineOffsetsMs"},"audio":{"$ref":"#/components/schemas/LocalizedAudio"}}};
const schema47 = {"type":"string","enum":["doha","chaupai","soratha","chhand","refrain","viniyoga","dhyana","phalashruti"]};

function validate127(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(typeof data !== "string"){
validate127.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "string"}}];
return false;
}
if(!((((((((data === "doha") || (data === "chaupai")) || (data === "soratha")) || (data === "chhand")) || (data === "refrain")) || (data === "viniyoga")) || (data === "dhyana")) || (data === "phalashruti"))){
validate127.errors = [{instancePath,schemaPath:"#/enum",keyword:"enum",params:{allowedValues: schema47.enum}}];
return false;
}
validate127.errors = vErrors;
return errors === 0;
}

const schema48 = {"description":"A katha's paragraph has no `hi`, since its original is Hindi.","type":"object","required":["en"],"properties":{"hi":{"type":"string"},"en":{"type":"string"}}};

function validate131(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((data.en === undefined) && (missing0 = "en")){
validate131.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.hi !== undefined){
const _errs1 = errors;
if(typeof data.hi !== "string"){
validate131.errors = [{instancePath:instancePath+"/hi",schemaPath:"#/properties/hi/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.en !== undefined){
const _errs3 = errors;
if(typeof data.en !== "string"){
validate131.errors = [{instancePath:instancePath+"/en",schemaPath:"#/properties/en/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
}
}
}
else {
validate131.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate131.errors = vErrors;
return errors === 0;
}


function validate126(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((((((data.number === undefined) && (missing0 = "number")) || ((data.language === undefined) && (missing0 = "language"))) || ((data.original === undefined) && (missing0 = "original"))) || ((data.transliteration === undefined) && (missing0 = "transliteration"))) || ((data.translations === undefined) && (missing0 = "translations"))) || ((data.words === undefined) && (missing0 = "words"))){
validate126.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.number !== undefined){
let data0 = data.number;
const _errs1 = errors;
if(!(((typeof data0 == "number") && (!(data0 % 1) && !isNaN(data0))) && (isFinite(data0)))){
validate126.errors = [{instancePath:instancePath+"/number",schemaPath:"#/properties/number/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.label !== undefined){
const _errs3 = errors;
if(!(validate127(data.label, {instancePath:instancePath+"/label",parentData:data,parentDataProperty:"label",rootData}))){
vErrors = vErrors === null ? validate127.errors : vErrors.concat(validate127.errors);
errors = vErrors.length;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.speaker !== undefined){
const _errs4 = errors;
if(!(validate23(data.speaker, {instancePath:instancePath+"/speaker",parentData:data,parentDataProperty:"speaker",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs4 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.speakerLineIndex !== undefined){
let data3 = data.speakerLineIndex;
const _errs5 = errors;
if(!(((typeof data3 == "number") && (!(data3 % 1) && !isNaN(data3))) && (isFinite(data3)))){
validate126.errors = [{instancePath:instancePath+"/speakerLineIndex",schemaPath:"#/properties/speakerLineIndex/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.language !== undefined){
const _errs7 = errors;
if(!(validate72(data.language, {instancePath:instancePath+"/language",parentData:data,parentDataProperty:"language",rootData}))){
vErrors = vErrors === null ? validate72.errors : vErrors.concat(validate72.errors);
errors = vErrors.length;
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.original !== undefined){
const _errs8 = errors;
if(typeof data.original !== "string"){
validate126.errors = [{instancePath:instancePath+"/original",schemaPath:"#/properties/original/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs8 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.transliteration !== undefined){
const _errs10 = errors;
if(typeof data.transliteration !== "string"){
validate126.errors = [{instancePath:instancePath+"/transliteration",schemaPath:"#/properties/transliteration/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.translations !== undefined){
let data7 = data.translations;
const _errs12 = errors;
if(errors === _errs12){
if(data7 && typeof data7 == "object" && !Array.isArray(data7)){
for(const key0 in data7){
const _errs15 = errors;
if(!(validate131(data7[key0], {instancePath:instancePath+"/translations/" + key0.replace(/~/g, "~0").replace(/\//g, "~1"),parentData:data7,parentDataProperty:key0,rootData}))){
vErrors = vErrors === null ? validate131.errors : vErrors.concat(validate131.errors);
errors = vErrors.length;
}
var valid1 = _errs15 === errors;
if(!valid1){
break;
}
}
}
else {
validate126.errors = [{instancePath:instancePath+"/translations",schemaPath:"#/properties/translations/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.words !== undefined){
let data9 = data.words;
const _errs16 = errors;
if(errors === _errs16){
if(Array.isArray(data9)){
var valid2 = true;
const len0 = data9.length;
for(let i0=0; i0<len0; i0++){
const _errs18 = errors;
if(!(validate75(data9[i0], {instancePath:instancePath+"/words/" + i0,parentData:data9,parentDataProperty:i0,rootData}))){
vErrors = vErrors === null ? validate75.errors : vErrors.concat(validate75.errors);
errors = vErrors.length;
}
var valid2 = _errs18 === errors;
if(!valid2){
break;
}
}
}
else {
validate126.errors = [{instancePath:instancePath+"/words",schemaPath:"#/properties/words/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs16 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioUrl !== undefined){
const _errs19 = errors;
if(typeof data.audioUrl !== "string"){
validate126.errors = [{instancePath:instancePath+"/audioUrl",schemaPath:"#/properties/audioUrl/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.lineOffsetsMs !== undefined){
const _errs21 = errors;
if(!(validate78(data.lineOffsetsMs, {instancePath:instancePath+"/lineOffsetsMs",parentData:data,parentDataProperty:"lineOffsetsMs",rootData}))){
vErrors = vErrors === null ? validate78.errors : vErrors.concat(validate78.errors);
errors = vErrors.length;
}
var valid0 = _errs21 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audio !== undefined){
const _errs22 = errors;
if(!(validate103(data.audio, {instancePath:instancePath+"/audio",parentData:data,parentDataProperty:"audio",rootData}))){
vErrors = vErrors === null ? validate103.errors : vErrors.concat(validate103.errors);
errors = vErrors.length;
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate126.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate126.errors = vErrors;
return errors === 0;
}


function validate123(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if(((data.number === undefined) && (missing0 = "number")) || ((data.verses === undefined) && (missing0 = "verses"))){
validate123.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.number !== undefined){
let data0 = data.number;
const _errs1 = errors;
if(!(((typeof data0 == "number") && (!(data0 % 1) && !isNaN(data0))) && (isFinite(data0)))){
validate123.errors = [{instancePath:instancePath+"/number",schemaPath:"#/properties/number/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.sanskritName !== undefined){
const _errs3 = errors;
if(typeof data.sanskritName !== "string"){
validate123.errors = [{instancePath:instancePath+"/sanskritName",schemaPath:"#/properties/sanskritName/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs5 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.summary !== undefined){
const _errs6 = errors;
if(!(validate23(data.summary, {instancePath:instancePath+"/summary",parentData:data,parentDataProperty:"summary",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.verses !== undefined){
let data4 = data.verses;
const _errs7 = errors;
if(errors === _errs7){
if(Array.isArray(data4)){
var valid1 = true;
const len0 = data4.length;
for(let i0=0; i0<len0; i0++){
const _errs9 = errors;
if(!(validate126(data4[i0], {instancePath:instancePath+"/verses/" + i0,parentData:data4,parentDataProperty:i0,rootData}))){
vErrors = vErrors === null ? validate126.errors : vErrors.concat(validate126.errors);
errors = vErrors.length;
}
var valid1 = _errs9 === errors;
if(!valid1){
break;
}
}
}
else {
validate123.errors = [{instancePath:instancePath+"/verses",schemaPath:"#/properties/verses/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs7 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
else {
validate123.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate123.errors = vErrors;
return errors === 0;
}


function validate114(data, {instancePath="", parentData, parentDataProperty, rootData=data}={}){
let vErrors = null;
let errors = 0;
if(errors === 0){
if(data && typeof data == "object" && !Array.isArray(data)){
let missing0;
if((((((((((((data.id === undefined) && (missing0 = "id")) || ((data.version === undefined) && (missing0 = "version"))) || ((data.title === undefined) && (missing0 = "title"))) || ((data.aliases === undefined) && (missing0 = "aliases"))) || ((data.provenance === undefined) && (missing0 = "provenance"))) || ((data.category === undefined) && (missing0 = "category"))) || ((data.deity === undefined) && (missing0 = "deity"))) || ((data.isKids === undefined) && (missing0 = "isKids"))) || ((data.introduction === undefined) && (missing0 = "introduction"))) || ((data.translations === undefined) && (missing0 = "translations"))) || ((data.chapters === undefined) && (missing0 = "chapters"))){
validate114.errors = [{instancePath,schemaPath:"#/required",keyword:"required",params:{missingProperty: missing0}}];
return false;
}
else {
if(data.id !== undefined){
const _errs1 = errors;
if(typeof data.id !== "string"){
validate114.errors = [{instancePath:instancePath+"/id",schemaPath:"#/properties/id/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs1 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.version !== undefined){
let data1 = data.version;
const _errs3 = errors;
if(!(((typeof data1 == "number") && (!(data1 % 1) && !isNaN(data1))) && (isFinite(data1)))){
validate114.errors = [{instancePath:instancePath+"/version",schemaPath:"#/properties/version/type",keyword:"type",params:{type: "integer"}}];
return false;
}
var valid0 = _errs3 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.title !== undefined){
const _errs5 = errors;
if(!(validate23(data.title, {instancePath:instancePath+"/title",parentData:data,parentDataProperty:"title",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs5 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.aliases !== undefined){
let data3 = data.aliases;
const _errs6 = errors;
if(errors === _errs6){
if(Array.isArray(data3)){
var valid1 = true;
const len0 = data3.length;
for(let i0=0; i0<len0; i0++){
const _errs8 = errors;
if(typeof data3[i0] !== "string"){
validate114.errors = [{instancePath:instancePath+"/aliases/" + i0,schemaPath:"#/properties/aliases/items/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid1 = _errs8 === errors;
if(!valid1){
break;
}
}
}
else {
validate114.errors = [{instancePath:instancePath+"/aliases",schemaPath:"#/properties/aliases/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs6 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.provenance !== undefined){
const _errs10 = errors;
if(!(validate30(data.provenance, {instancePath:instancePath+"/provenance",parentData:data,parentDataProperty:"provenance",rootData}))){
vErrors = vErrors === null ? validate30.errors : vErrors.concat(validate30.errors);
errors = vErrors.length;
}
var valid0 = _errs10 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.category !== undefined){
const _errs11 = errors;
if(!(validate117(data.category, {instancePath:instancePath+"/category",parentData:data,parentDataProperty:"category",rootData}))){
vErrors = vErrors === null ? validate117.errors : vErrors.concat(validate117.errors);
errors = vErrors.length;
}
var valid0 = _errs11 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.deity !== undefined){
const _errs12 = errors;
if(typeof data.deity !== "string"){
validate114.errors = [{instancePath:instancePath+"/deity",schemaPath:"#/properties/deity/type",keyword:"type",params:{type: "string"}}];
return false;
}
var valid0 = _errs12 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.author !== undefined){
const _errs14 = errors;
if(!(validate23(data.author, {instancePath:instancePath+"/author",parentData:data,parentDataProperty:"author",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs14 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.isKids !== undefined){
const _errs15 = errors;
if(typeof data.isKids !== "boolean"){
validate114.errors = [{instancePath:instancePath+"/isKids",schemaPath:"#/properties/isKids/type",keyword:"type",params:{type: "boolean"}}];
return false;
}
var valid0 = _errs15 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.occasion !== undefined){
const _errs17 = errors;
if(!(validate67(data.occasion, {instancePath:instancePath+"/occasion",parentData:data,parentDataProperty:"occasion",rootData}))){
vErrors = vErrors === null ? validate67.errors : vErrors.concat(validate67.errors);
errors = vErrors.length;
}
var valid0 = _errs17 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.introduction !== undefined){
const _errs18 = errors;
if(!(validate23(data.introduction, {instancePath:instancePath+"/introduction",parentData:data,parentDataProperty:"introduction",rootData}))){
vErrors = vErrors === null ? validate23.errors : vErrors.concat(validate23.errors);
errors = vErrors.length;
}
var valid0 = _errs18 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.translations !== undefined){
let data12 = data.translations;
const _errs19 = errors;
if(errors === _errs19){
if(Array.isArray(data12)){
var valid2 = true;
const len1 = data12.length;
for(let i1=0; i1<len1; i1++){
const _errs21 = errors;
if(!(validate31(data12[i1], {instancePath:instancePath+"/translations/" + i1,parentData:data12,parentDataProperty:i1,rootData}))){
vErrors = vErrors === null ? validate31.errors : vErrors.concat(validate31.errors);
errors = vErrors.length;
}
var valid2 = _errs21 === errors;
if(!valid2){
break;
}
}
}
else {
validate114.errors = [{instancePath:instancePath+"/translations",schemaPath:"#/properties/translations/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs19 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.chapters !== undefined){
let data14 = data.chapters;
const _errs22 = errors;
if(errors === _errs22){
if(Array.isArray(data14)){
var valid3 = true;
const len2 = data14.length;
for(let i2=0; i2<len2; i2++){
const _errs24 = errors;
if(!(validate123(data14[i2], {instancePath:instancePath+"/chapters/" + i2,parentData:data14,parentDataProperty:i2,rootData}))){
vErrors = vErrors === null ? validate123.errors : vErrors.concat(validate123.errors);
errors = vErrors.length;
}
var valid3 = _errs24 === errors;
if(!valid3){
break;
}
}
}
else {
validate114.errors = [{instancePath:instancePath+"/chapters",schemaPath:"#/properties/chapters/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs22 === errors;
}
else {
var valid0 = true;
}
if(valid0){
if(data.audioFiles !== undefined){
let data16 = data.audioFiles;
const _errs25 = errors;
if(errors === _errs25){
if(Array.isArray(data16)){
var valid4 = true;
const len3 = data16.length;
for(let i3=0; i3<len3; i3++){
const _errs27 = errors;
if(!(validate58(data16[i3], {instancePath:instancePath+"/audioFiles/" + i3,parentData:data16,parentDataProperty:i3,rootData}))){
vErrors = vErrors === null ? validate58.errors : vErrors.concat(validate58.errors);
errors = vErrors.length;
}
var valid4 = _errs27 === errors;
if(!valid4){
break;
}
}
}
else {
validate114.errors = [{instancePath:instancePath+"/audioFiles",schemaPath:"#/properties/audioFiles/type",keyword:"type",params:{type: "array"}}];
return false;
}
}
var valid0 = _errs25 === errors;
}
else {
var valid0 = true;
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
}
else {
validate114.errors = [{instancePath,schemaPath:"#/type",keyword:"type",params:{type: "object"}}];
return false;
}
}
validate114.errors = vErrors;
return errors === 0;
}
