import * as v from 'valibot';

/** Strongest first. */
export const STATUSES = ['agreed', 'single', 'derived', 'recalled', 'disputed'] as const;
export type Status = (typeof STATUSES)[number];

const status = v.picklist(STATUSES);
const text = v.string();
const figure = v.pipe(v.number(), v.gtValue(0));
const maybe = v.optional(figure);

/** `sources` holds space-separated keys of `sources.ts`. Lengths are inches. */
const row = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.strictObject({ ...entries, status, sources: text });

const rated = { class: text, nps: text };
const flangeType = v.picklist(['WN', 'SO', 'BL', 'LJ', 'SW', 'TH']);
const flange = {
  ...rated,
  types: v.array(flangeType),
  od: figure,
  bolt_circle: figure,
  bolt_count: figure,
  hole_dia: figure,
  bolt_dia: figure,
  stud_status: status,
};
const steelFlange = {
  ...flange,
  thickness: figure,
  rf_dia: figure,
  rf_height: figure,
  hub_base_dia: figure,
  hub_bevel_dia: figure,
  wn_length: figure,
  stud_rf: figure,
  stud_rtj: maybe,
};

export const ROW_SCHEMAS = {
  'pipe-sizes': row({ nps: text, dn: figure, od: figure }),
  'pipe-walls': row({
    nps: text,
    schedule: text,
    wall: figure,
    standard: v.picklist(['B36.10M', 'B36.19M']),
  }),
  'flanges-b16-5': row({
    ...steelFlange,
    dims_from_class: v.optional(text),
    lj_thickness: figure,
    lj_length: figure,
    lj_bore: figure,
    lj_corner_radius: figure,
    so_th_sw_length: maybe,
    so_sw_bore: maybe,
    socket_depth: maybe,
    thread_length: maybe,
    th_counterbore: maybe,
    detail_status: status,
  }),
  'flanges-b16-47': row({
    ...steelFlange,
    series: v.picklist(['A', 'B']),
    dims_from_series: v.optional(text),
    blind_thickness: figure,
  }),
  'flanges-b16-1': row({
    ...flange,
    thickness_incl_rf: figure,
    rf_dia: maybe,
    rf_height: maybe,
    hub_dia: maybe,
    hub_length_incl_rf: maybe,
    machine_bolt_length: figure,
    bolts_up_to: text,
  }),
  'flange-rtj': row({
    ...rated,
    ring_number: text,
    pitch_dia: figure,
    groove_depth: figure,
    groove_width: figure,
    groove_radius: figure,
    rtj_face_dia: figure,
    gap: maybe,
    detail_status: status,
    gap_status: v.optional(status),
  }),
  'flange-weights': row({
    ...rated,
    standard: text,
    type: flangeType,
    catalogue_lb: maybe,
    calculated_lb: figure,
  }),
  bolts: row({
    bolt_dia: figure,
    size: text,
    threads_per_in: figure,
    thread_series: text,
    root_area_in2: figure,
    tensile_area_in2: figure,
    wrench_size: text,
    nut_thickness: text,
    nut_thickness_status: status,
  }),
  'star-sequences': row({ bolt_count: figure, order: v.array(figure) }),
  'pt-ratings': row({ class: text, temp_f: figure, max_psig: figure }),
  'pt-ratings-metric': row({ class: text, temp_c: figure, max_bar: figure }),
  valves: row({
    ...rated,
    valve_type: v.picklist(['gate', 'globe', 'check', 'ball']),
    pattern: text,
    ends: v.picklist(['RF', 'FF', 'BW', 'RTJ']),
    dimension: v.picklist(['face_to_face', 'end_to_end', 'center_to_face', 'center_to_end']),
    length: maybe,
  }),
  'valve-rtj': row({ ...rated, adder: v.number(), gap: maybe }),
  'fittings-b16-9': row({
    kind: text,
    nps: text,
    center_to_end: maybe,
    outlet_center_to_end: maybe,
    center_to_center: maybe,
    back_to_face: maybe,
    length: maybe,
    length_heavy: maybe,
    limiting_wall: maybe,
    lap_dia: maybe,
    fillet_radius: maybe,
    detail_status: v.optional(status),
  }),
  'fittings-b16-9-reducing': row({
    kind: text,
    nps: text,
    nps_branch: text,
    center_to_end: maybe,
    outlet_center_to_end: maybe,
    length: maybe,
  }),
  'fittings-b16-11': row({
    ...rated,
    ends: v.picklist(['SW', 'TH']),
    kind: text,
    center_to_socket_bottom: maybe,
    laying_length: maybe,
    socket_depth: maybe,
    socket_bore_max: maybe,
    socket_wall_avg: maybe,
    bore_max: maybe,
    center_to_end: maybe,
    length: maybe,
    band_od: maybe,
    thread_perfect: maybe,
    thread_useful: maybe,
    body_wall: maybe,
    end_wall: maybe,
    detail_status: status,
  }),
  olets: row({
    olet_type: v.picklist(['weld', 'socket', 'threaded']),
    rating: text,
    nps_branch: text,
    run_wall: text,
    height: maybe,
    height_full: maybe,
    height_tol: maybe,
    socket_bottom_max: maybe,
    socket_depth_min: maybe,
    maker_height: maybe,
    detail_status: v.optional(status),
  }),
  'line-blanks': row({
    ...rated,
    id: figure,
    od: figure,
    centerline: figure,
    thickness: figure,
    web_width: figure,
    od_status: status,
  }),
  gaskets: row({
    ...rated,
    flange_standard: v.picklist(['B16.5', 'B16.1', 'B16.47A', 'B16.47B']),
    style: v.picklist(['ring', 'fullFace']),
    id: figure,
    od: figure,
    hole_count: maybe,
    hole_dia: maybe,
    bolt_circle: maybe,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Row<Name extends TableName> = v.InferOutput<(typeof ROW_SCHEMAS)[Name]>;
