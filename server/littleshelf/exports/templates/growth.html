{% macro chart_x(fraction) %}{{ (36 + fraction * 256) | round(1) }}{% endmacro %}
{% macro chart_y(fraction) %}{{ (140 - fraction * 128) | round(1) }}{% endmacro %}
{% macro chart_figure(chart, title) %}
  <figure>
    <figcaption>{{ title }}</figcaption>
    <svg viewBox="0 0 300 166" role="img" aria-label="{{ title }} over time">
      <path class="grid" d="M36 12H292M36 76H292M36 140H292"/>
      <text x="28" y="16" text-anchor="end">{{ chart.max_value }}</text>
      <text x="28" y="144" text-anchor="end">{{ chart.min_value }}</text>
      <text x="36" y="162">{{ chart.first_date.strftime("%b %Y") }}</text>
      <text x="292" y="162" text-anchor="end">{{ chart.last_date.strftime("%b %Y") }}</text>
      {% set points %}{% for x, y in chart.points %}{{ chart_x(x) }},{{ chart_y(y) }} {% endfor %}{% endset %}
      <polygon points="36,140 {{ points }} 292,140"/>
      <polyline points="{{ points }}"/>
      {% for x, y in chart.points if chart.points | length <= 30 %}
        <circle cx="{{ chart_x(x) }}" cy="{{ chart_y(y) }}" r="3"/>
      {% endfor %}
    </svg>
  </figure>
{% endmacro %}
<section class="growth">
  <h2>Growing</h2>
  <div class="charts">
    {% if height_chart %}{{ chart_figure(height_chart, "Height in cm") }}{% endif %}
    {% if weight_chart %}{{ chart_figure(weight_chart, "Weight in kg") }}{% endif %}
  </div>
  <table>
    <thead>
      <tr><th>Date</th><th>Height</th><th>Weight</th></tr>
    </thead>
    <tbody>
      {% for record in growth_records %}
        <tr>
          <td>{{ record.date | format_date }} <small>{{ record.date | format_age(child.birth_date) }}</small></td>
          <td>
            {% if record.height_cm %}
              {{ "%g" | format(record.height_cm | round(1)) }} cm
              <small>{{ record.height_cm | format_feet_and_inches }}</small>
            {% endif %}
          </td>
          <td>
            {% if record.weight_kg %}
              {{ "%g" | format(record.weight_kg | round(2)) }} kg
              <small>{{ record.weight_kg | format_pounds_and_ounces }}</small>
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
  <p class="byline">A family record, not a medical assessment. Ask your child’s doctor about growth.</p>
</section>
