FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run package && cd dist/server && npm install

FROM node:22-bookworm-slim
WORKDIR /server
COPY --from=build /source/dist/server .
USER node
ENV WEB_DIR=web
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
CMD ["node_modules/.bin/bun", "app/server.js"]
