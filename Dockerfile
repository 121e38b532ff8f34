FROM node:24-bookworm-slim AS base
COPY --from=mwader/static-ffmpeg:7.1.1 /ffmpeg /ffprobe /usr/local/bin/
WORKDIR /app

FROM base AS build
ENV CI=true EXPO_NO_TELEMETRY=1 SOUNDS_CACHE_DIR=/cache
COPY . .
RUN --mount=type=cache,target=/root/.npm --mount=type=cache,target=/cache npm ci && npm run build
# With the other workspaces listed, npm would keep the test tools that the server shares with them.
RUN npm pkg set --json workspaces='["core","backend"]' && npm prune --omit=dev && mkdir -p backend/node_modules

FROM base
COPY --from=build /app/package.json package.json
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/backend/node_modules backend/node_modules
COPY --from=build /app/backend/package.json backend/package.json
COPY --from=build /app/backend/assets backend/assets
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/frontend/dist frontend/dist
COPY --from=build /app/sounds/bundled sounds/bundled
COPY --from=build /app/sounds/dist sounds/dist
RUN install -d -o node -g node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["node", "--enable-source-maps", "backend/dist/main.js"]
