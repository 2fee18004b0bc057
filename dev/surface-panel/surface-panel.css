#surfaces {
  --raised: rgb(255 255 255 / 14%);

  box-sizing: border-box;
  flex: none;
  width: 393px;
  height: 100%;
  max-height: 852px;
  padding: 6px 20px 20px;
  overflow-y: auto;
  border-radius: 28px;
  background: #0c0c0f;
  color: white;
  font:
    13.5px/18px 'Inter Variable',
    sans-serif;
  scrollbar-width: none;

  & * {
    box-sizing: border-box;
  }
  & svg {
    flex: none;
  }
  & h2,
  & summary {
    margin: 18px 2px 10px;
    color: #a4a4af;
    font-size: 14px;
    font-weight: 600;
  }
  & summary,
  & label {
    cursor: pointer;
  }
  & pre {
    overflow-x: auto;
    color: #a4a4af;
    font-size: 11px;
    line-height: 15px;
  }
  & :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  & button:active {
    opacity: 0.6;
  }
  & button:disabled {
    opacity: 0.4;
    cursor: default;
  }

  .secondary {
    color: rgb(255 255 255 / 78%);
  }
  .cover,
  .control,
  .badge {
    display: grid;
    flex: none;
    place-items: center;
  }
  .cover {
    background: var(--raised);
    object-fit: cover;
  }
  .control {
    width: 44px;
    height: 44px;
  }
  .prominent {
    width: 52px;
    height: 52px;
    border-radius: 50%;
    background: white;
    color: black;
  }
  .marker,
  .progress,
  .activity-main,
  .transport {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  .titles {
    display: flex;
    flex-direction: column;
    gap: 1px;
    min-width: 0;
    max-width: 100%;
    & :is(strong, b, span) {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    & strong {
      font-size: 16px;
      line-height: 21px;
      font-weight: 600;
    }
    & b {
      font-size: 12px;
      font-weight: 600;
    }
  }

  .subtitle {
    display: flex;
    & > :last-child {
      flex: none;
      max-width: 70%;
    }
    & > * + *::before {
      content: ' · ';
      white-space: pre;
    }
  }

  .island {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 220px;
    height: 37px;
    margin: 0 auto 10px;
    padding: 0 10px;
    border-radius: 19px;
    outline: 1px solid #28282f;
    background: black;
  }

  .activity {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
    padding: 16px;
    border-radius: 24px;
    .activity-main {
      gap: 0;
      margin-right: -8px;
    }
    .titles {
      flex: 1;
      margin-left: 12px;
    }
    &.absent {
      place-items: center;
      height: 161px;
      padding: 0 60px;
      border: 1px dashed #34343c;
      text-align: center;
    }
  }

  .progress {
    gap: 10px;
    font-variant-numeric: tabular-nums;
  }
  & progress,
  & [type='range'] {
    height: 6px;
    overflow: hidden;
    border-radius: 3px;
    appearance: none;
  }
  & progress {
    flex: 1;
  }
  & ::-webkit-progress-bar {
    background: rgb(255 255 255 / 22%);
  }
  & ::-webkit-progress-value {
    background: white;
  }
  & [type='range'] {
    width: 112px;
    background: linear-gradient(white, white) no-repeat rgb(255 255 255 / 22%);
    cursor: ew-resize;
  }
  & ::-webkit-slider-thumb {
    width: 6px;
    height: 6px;
    appearance: none;
  }

  .surface-row {
    display: flex;
    align-items: flex-start;
    gap: 13px;
    margin-top: 14px;
  }

  .widget {
    position: relative;
    display: flex;
    flex: none;
    height: 158px;
    padding: 15px;
    border-radius: 24px;
    .badge {
      position: absolute;
      width: 38px;
      height: 38px;
      border-radius: 50%;
      background: var(--raised);
    }
    &.small,
    &.empty {
      flex-direction: column;
      justify-content: space-between;
    }
    &.empty {
      background: linear-gradient(135deg, #28282f, #1a1a1f);
    }
    &.small {
      width: 158px;
      & strong {
        font-size: 15px;
      }
      .badge {
        top: 15px;
        right: 15px;
      }
      .marker {
        font-size: 11px;
      }
      .marker svg {
        display: none;
      }
    }
    &.medium {
      width: 100%;
    }
    &.medium:not(.empty) {
      gap: 14px;
      padding: 23px 16px;
      .titles {
        height: 100%;
      }
      .marker {
        margin-top: auto;
      }
      .badge {
        bottom: 23px;
        left: 142px;
      }
    }
  }

  .watch {
    flex: 1;
    min-width: 0;
    & label {
      display: flex;
      justify-content: center;
      gap: 4px;
      margin-top: 8px;
      accent-color: #ff9466;
    }
  }

  .watch-screen {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: space-between;
    height: 222px;
    padding: 18px 10px;
    border: 5px solid #34343c;
    border-radius: 46px;
    background: black;
    text-align: center;
    .room {
      max-width: 100%;
      padding: 4px 12px;
      overflow: hidden;
      border-radius: 13px;
      background: var(--raised);
      font-size: 12px;
      font-weight: 600;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    &.notice {
      justify-content: center;
      gap: 10px;
      font-size: 15px;
      font-weight: 600;
    }
    &.rooms {
      justify-content: flex-start;
      gap: 4px;
      overflow-y: auto;
      scrollbar-width: none;
      & button {
        display: flex;
        flex: none;
        align-items: center;
        gap: 4px;
        width: 100%;
        min-height: 41px;
        padding: 0 10px;
        border-radius: 12px;
        background: var(--raised);
      }
      & span {
        flex: 1;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
    }
  }
}
