{% set ICON_PATHS = {
  "entrance": "M6 21V5a2 2 0 0 1 2-2h8a2 2 0 0 1 2 2v16M3 21h18M14.5 11.5v1.5",
  "gate": "M4 21V11a8 8 0 0 1 16 0v10M9.3 21V3.6M14.7 21V3.6M4 12h16M4 18h16",
  "barrier": "M4 21V8a2 2 0 0 1 4 0v13M2.5 21h7M8 9h12a2 2 0 0 1 0 4H8M13.5 9l-2 4M18.5 9l-2 4",
  "opened": "m5 12.5 4.5 4.5L19 7.5",
  "expired": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3.5 2",
  "revoked": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M5.7 5.7l12.6 12.6",
  "not_found": "M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13M15.3 15.3 20 20",
  "rate_limited": "M6 3h12M6 21h12M7.5 3c0 6 4.5 6 4.5 9s-4.5 3-4.5 9M16.5 3c0 6-4.5 6-4.5 9s4.5 3 4.5 9",
  "failed": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7.5V13M12 16.4v.1",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{%- endmacro %}
