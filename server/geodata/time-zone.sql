-- The source of time-zone.sqlite, without which Valhalla reads a timetable in the wrong zone.
-- To make it again: rm time-zone.sqlite && spatialite time-zone.sqlite < time-zone.sql
CREATE TABLE tz_world (TZID TEXT);
SELECT AddGeometryColumn('tz_world', 'geom', 4326, 'MULTIPOLYGON', 2);
INSERT INTO tz_world VALUES ('Europe/Zurich', CastToMultiPolygon(BuildMbr(3, 43, 12, 49, 4326)));
SELECT CreateSpatialIndex('tz_world', 'geom');

-- The other reference systems would weigh 7 MB.
DELETE FROM spatial_ref_sys_aux WHERE srid <> 4326;
DELETE FROM spatial_ref_sys WHERE srid <> 4326;
PRAGMA page_size = 512;
VACUUM;
