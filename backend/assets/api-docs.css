/* Swagger UI in Mynah's look. The id outweighs its own rules, light and dark. */
:root:has(#swagger-ui),
body:has(#swagger-ui) {
  background: var(--page);
}
#swagger-ui {
  .swagger-ui,
  .scheme-container {
    background: none;
    box-shadow: none;
  }
  :not(pre, pre *, code, textarea, .opblock-summary-path *) {
    font-family: Mynah, system-ui, sans-serif;
  }
  .wrapper {
    max-width: 1040px;
    padding: 0 16px;
  }
  .info {
    margin: 32px 0 0;
  }
  .info .title {
    color: var(--text);
    font-weight: 900;
    letter-spacing: -0.025em;
  }
  .info .title small {
    background: var(--raised);
  }
  .info .version {
    color: var(--secondary);
    letter-spacing: 0;
  }
  .info a {
    color: var(--accent);
  }
  .scheme-container {
    margin: 0;
    padding: 12px 0;
  }
  .btn {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--raised);
    box-shadow: none;
    color: var(--text);
  }
  .btn.authorize,
  .btn.execute {
    background: var(--accent);
    color: var(--onAccent);
  }
  .btn svg {
    fill: currentColor;
  }
  .opblock-tag {
    padding-left: 0;
    border: 0;
    color: var(--faint);
    font-size: 12px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
  .opblock,
  .modal-ux {
    margin-bottom: 8px;
    border-color: var(--border);
    border-radius: 14px;
    background: var(--card);
    box-shadow: none;
  }
  .opblock-summary {
    padding: 8px;
    border: 0;
  }
  .opblock-summary-method {
    min-width: 68px;
    border-radius: 6px;
    background: var(--raised);
    color: var(--effects);
    font-size: 12px;
    text-shadow: none;
  }
  .opblock-get .opblock-summary-method {
    color: var(--accent);
  }
  .opblock-post .opblock-summary-method {
    color: var(--music);
  }
  .opblock-delete .opblock-summary-method,
  .required span,
  .required::after {
    color: var(--danger);
  }
  .opblock-summary-path {
    color: var(--text);
    font-size: 14px;
  }
  .opblock-summary-description,
  .parameter__in {
    color: var(--secondary);
  }
  .opblock-section-header {
    padding-inline: 12px;
    border: 0;
    background: var(--raised);
    box-shadow: none;
  }
  .opblock-section-header .btn {
    background: var(--card);
  }
  .tab-item.active span::after {
    background: var(--accent);
  }
  .table-container,
  .responses-inner {
    padding: 12px;
  }
  .microlight {
    max-height: none;
    background: #081014 !important;
  }
  .response-col_status {
    min-width: 60px;
  }
  .response-col_links,
  .response-controls {
    display: none;
  }
}
